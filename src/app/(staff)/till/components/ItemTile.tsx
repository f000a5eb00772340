import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { Badge, Icon, Row, Text, Touchable } from '@/components';
import { colors, radii, shadows, spacing } from '@/constants/theme';
import { formatPriceRange } from '@/features/pricing';
import { useLanguage } from '@/lib/useLanguage';
import { countUnits, useBasketStore } from '@/stores/basketStore';

import type { CatalogItem } from '../catalog';

export const TILE_MIN_HEIGHT = 112;

type ItemTileProps = {
  item: CatalogItem;
  /** Set while favorites are being edited, which makes the tile a checkbox. */
  isFavorite?: boolean;
  onPress(item: CatalogItem): void;
};

function Tile({ item, isFavorite, onPress }: ItemTileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const qty = useBasketStore(({ lines }) =>
    countUnits(lines.filter((line) => line.itemId === item.id)),
  );
  const isEditing = isFavorite !== undefined;
  const { priceCents, lowestPriceCents } = item;
  const price =
    priceCents === undefined
      ? t('selling.giftCard.anyAmount')
      : formatPriceRange(lowestPriceCents ?? priceCents, priceCents, language);
  const labelParts = [item.name, price, item.hint, qty > 0 && t('selling.inBasket', { qty })];
  return (
    <Touchable
      role={isEditing ? 'checkbox' : 'button'}
      aria-checked={isFavorite}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onPress(item)}
      style={[styles.tile, (isFavorite ?? qty > 0) && styles.selected]}
    >
      <Row style={styles.header}>
        <View style={styles.emblem}>
          <Icon name={item.icon} size={16} color="priceText" />
        </View>
        {isEditing ? (
          <View style={[styles.star, isFavorite && styles.activeStar]}>
            <Icon name="star" size={16} color={isFavorite ? 'onColor' : 'textSecondary'} />
          </View>
        ) : (
          qty > 0 && <Badge label={String(qty)} tone="primary" />
        )}
      </Row>
      <Text variant="bodyStrong" numberOfLines={3} style={styles.name}>
        {item.name}
      </Text>
      <Text variant="bodyStrong" color="priceText">
        {price}
      </Text>
      {item.hint && (
        <Text variant={item.hintTone ? 'badge' : 'caption'} color={item.hintTone}>
          {item.hint}
        </Text>
      )}
    </Touchable>
  );
}

/** Renders again only when its own item or its own quantity changes. */
export const ItemTile = memo(
  Tile,
  ({ item: previousItem, ...previousProps }, { item, ...props }) =>
    shallow(previousItem, item) && shallow(previousProps, props),
);

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: TILE_MIN_HEIGHT,
    paddingHorizontal: spacing.md,
    paddingTop: 10,
    paddingBottom: 6,
    borderRadius: radii.card,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary },
  header: { justifyContent: 'space-between', marginBottom: spacing.xs },
  name: { lineHeight: 19 },
  emblem: { padding: 7, borderRadius: radii.small, backgroundColor: colors.brandContainer },
  star: { padding: 6, borderRadius: radii.pill, backgroundColor: colors.track },
  activeStar: { backgroundColor: colors.primary },
});
