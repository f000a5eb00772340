import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone } from '@/constants/theme';

import { Text } from '../Text';

export type Status = { label: string; tone: Tone };

export function Badge({ label, tone }: Status): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text variant="badge" color="onColor">
        {label}
      </Text>
    </View>
  );
}

/** A low-emphasis label for a category, as opposed to a status. */
export function Tag({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.tag}>
      <Text variant="badge" color="primaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 3 },
  tag: {
    borderRadius: radii.small,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    backgroundColor: colors.primaryContainer,
  },
});
