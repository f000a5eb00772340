import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone } from '@/constants/theme';

type ProgressBarProps = { total: number; segments: readonly { value: number; tone: Tone }[] };

/** Decorative: show the same figures as text beside it. */
export function ProgressBar({ total, segments }: ProgressBarProps): ReactElement {
  const remainder = total - segments.reduce((sum, segment) => sum + segment.value, 0);
  return (
    <View style={styles.track} aria-hidden>
      {segments.map(({ value, tone }) => (
        <View key={tone} style={{ flexGrow: Math.max(value, 0), backgroundColor: colors[tone] }} />
      ))}
      <View style={{ flexGrow: Math.max(remainder, 0) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
