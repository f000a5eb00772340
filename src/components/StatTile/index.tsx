import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radii, shadows, spacing, typography } from '@/constants/theme';

import { MAX_FONT_SCALE, Text } from '../Text';

/** The width of a tabular digit, as a share of the font size. */
const DIGIT_WIDTH_RATIO = 0.64;

/** Tiles in a row share its width equally, and a long `value` shrinks to fit. */
export function StatTile({ label, value }: { label: string; value: string }): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [valueWidth, setValueWidth] = useState(Infinity);
  const fontSize = Math.min(
    typography.title.fontSize,
    valueWidth / (value.length * DIGIT_WIDTH_RATIO * fontScale),
  );
  return (
    <View style={styles.tile} accessible role="group" aria-label={`${label}, ${value}`}>
      <Text variant="metadata" numberOfLines={2}>
        {label}
      </Text>
      <View onLayout={({ nativeEvent }) => setValueWidth(nativeEvent.layout.width || Infinity)}>
        <Text variant="title" tabular numberOfLines={1} style={{ fontSize }}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minWidth: 84,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: 10,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});
