import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, Text, Touchable } from '@/components';
import { colors, radii, sizes } from '@/constants/theme';

const PALETTES = {
  normal: { background: 'primaryContainer', border: 'primaryContainer', text: 'primaryText' },
  booked: { background: 'successContainer', border: 'successContainer', text: 'success' },
  conflict: { background: 'errorContainer', border: 'error', text: 'errorText' },
  muted: { background: 'track', border: 'track', text: 'textPrimary' },
} as const;

export type Tile = {
  id: string;
  title: string;
  subtitle: string;
  accessibilityLabel: string;
  variant: keyof typeof PALETTES;
  onPress(): void;
};

/** The grid's cells have fixed sizes, which must grow with the text. */
export function useGridScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
}

const TALL_TILE_HEIGHT = 56;

/** A tile alone in its cell has room for a subtitle of two lines. */
export function getTileHeight(isStacked: boolean): number {
  return isStacked ? sizes.touchTarget : TALL_TILE_HEIGHT;
}

export function GridTile({ tile, isStacked }: { tile: Tile; isStacked: boolean }): ReactElement {
  const palette = PALETTES[tile.variant];
  const height = getTileHeight(isStacked) * useGridScale();
  return (
    <Touchable
      aria-label={tile.accessibilityLabel}
      onPress={tile.onPress}
      style={[
        styles.tile,
        {
          height,
          backgroundColor: colors[palette.background],
          borderColor: colors[palette.border],
        },
      ]}
    >
      <Text variant="badge" color={palette.text} numberOfLines={1}>
        {tile.title}
      </Text>
      {tile.subtitle ? (
        <Text
          variant="caption"
          color={palette.text}
          numberOfLines={isStacked ? 1 : 2}
          style={styles.subtitle}
        >
          {tile.subtitle}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'center',
    paddingLeft: 4,
    paddingRight: 1,
    borderWidth: 1.5,
    borderRadius: radii.small,
  },
  subtitle: { lineHeight: 14 },
});
