import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Column, Row, useRefreshControl } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { useRefresh } from '@/features/data';

import { TILE_MIN_HEIGHT } from './ItemTile';
import type { CatalogItem } from '../catalog';

const MIN_COLUMN_COUNT = 2;
const MIN_TILE_WIDTH = 170;
const SKELETON_ROW_COUNT = 4;

type ItemGridProps = {
  /** Changing it scrolls back to the first row. */
  listKey?: string;
  items: CatalogItem[];
  renderItem(item: CatalogItem): ReactNode;
  footer: ReactNode;
  /** The room left both below the grid and after its footer, for what floats above it. */
  bottomInset: number;
};

/** A virtualized grid with as many columns as fit. */
export function ItemGrid(props: ItemGridProps): ReactElement {
  const { listKey, items, renderItem, footer, bottomInset } = props;
  const { fontScale } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.floor(width / (MIN_TILE_WIDTH * fontScale)));
  return (
    <View
      style={[styles.grid, { marginBottom: bottom + bottomInset }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <FlashList
        key={listKey}
        data={items}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View style={styles.cell}>{renderItem(item)}</View>}
        ListFooterComponent={<Column style={styles.footer}>{footer}</Column>}
        refreshControl={useRefreshControl(useRefresh())}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.sm, paddingBottom: bottomInset }}
      />
    </View>
  );
}

export function GridSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
        <Row key={rowIndex}>
          {Array.from({ length: MIN_COLUMN_COUNT }, (_, columnIndex) => (
            <Card key={columnIndex} style={styles.skeletonTile}>
              <View style={[styles.bar, styles.emblemBar]} />
              <View style={styles.bar} />
              <View style={[styles.bar, styles.priceBar]} />
            </Card>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  cell: { flexGrow: 1, padding: spacing.xs },
  footer: { padding: spacing.xs, paddingTop: spacing.sm },
  skeletonTile: { flex: 1, minHeight: TILE_MIN_HEIGHT },
  bar: { width: '80%', height: 14, borderRadius: radii.small, backgroundColor: colors.track },
  emblemBar: { width: 30, height: 30 },
  priceBar: { width: '40%' },
});
