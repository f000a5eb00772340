import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { setFavoriteMutation } from '@/api';
import { Button, Chip, ChipRow, Column, NoMatchState, Notice, Row } from '@/components';
import { radii, spacing } from '@/constants/theme';
import { useWrite } from '@/features/data';
import { ProductSearchField } from '@/features/products';

import { EmptyCatalog } from './EmptyCatalog';
import { ItemGrid } from './ItemGrid';
import { ItemTile } from './ItemTile';
import { type CatalogItem, listFavorites, searchItems } from '../catalog';
import type { Catalog } from '../useCatalog';

type CatalogPaneProps = {
  catalog: Catalog;
  /** Shown between the filters and the grid. */
  banner: ReactNode;
  bottomInset: number;
  /** Must keep its identity between renders, or every tile renders again. */
  onSelect(item: CatalogItem): void;
  onSubmitBarcode(text: string): Promise<boolean>;
  onOpenCamera(): void;
};

/** The search field, the category chips and the grid. */
export function CatalogPane(props: CatalogPaneProps): ReactElement {
  const { items, favoriteIds } = props.catalog;
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [selectedKey, setSelectedKey] = useState('favorites');
  const [isEditing, setIsEditing] = useState(false);
  const favoriteUpdate = useWrite(setFavoriteMutation(), { allowsConcurrency: true });

  // The gift card is always among the favorites, so it cannot be edited.
  const listedItems = isEditing ? items.filter(({ kind }) => kind !== 'gift_card') : items;
  const categories = [...new Set(listedItems.map((item) => item.category))].map((category) => ({
    key: `category:${category}`,
    label: category,
    items: listedItems.filter((item) => item.category === category),
  }));
  const favorites = isEditing ? [] : listFavorites(items, favoriteIds);
  const groups = [
    { key: 'favorites', label: t('selling.favorites.title'), items: favorites },
    { key: 'all', label: t('common.all'), items: listedItems },
    ...categories,
  ].filter((group) => group.items.length > 0);
  const group = groups.find(({ key }) => key === selectedKey) ?? groups[0];
  const isSearching = search.trim() !== '';
  const visibleItems = isSearching ? searchItems(listedItems, search) : (group?.items ?? []);

  function toggleFavorite({ id, kind }: CatalogItem): void {
    if (kind === 'gift_card') return;
    const body = { itemType: kind, isFavorite: !favoriteIds.includes(id) };
    favoriteUpdate.submit({ path: { item_id: id }, body });
  }

  function selectGroup(key: string): void {
    setSearch('');
    setSelectedKey(key);
  }

  function finishEditing(): void {
    setIsEditing(false);
    selectGroup('favorites');
  }

  function renderFooter(): ReactNode {
    if (isSearching) {
      return (
        visibleItems.length === 0 && (
          <NoMatchState
            message={t('inventory.noMatch')}
            isSearchOnly
            onClear={() => setSearch('')}
          />
        )
      );
    }
    if (items.every(({ kind }) => kind === 'gift_card')) return <EmptyCatalog />;
    return (
      !isEditing && (
        <Button
          label={t('selling.favorites.edit')}
          icon="star"
          variant="light"
          requiresConnection
          onPress={() => setIsEditing(true)}
          style={styles.editButton}
        />
      )
    );
  }

  return (
    <Column gap="none" grow>
      <Column style={styles.header}>
        <ProductSearchField
          value={search}
          onChangeText={setSearch}
          onSubmitBarcode={props.onSubmitBarcode}
          onOpenCamera={props.onOpenCamera}
        />
        <ChipRow>
          {groups.map(({ key, label }) => (
            <Chip
              key={key}
              label={label}
              isSelected={!isSearching && key === group?.key}
              onPress={() => selectGroup(key)}
            />
          ))}
        </ChipRow>
        {isEditing ? (
          <Row>
            <Column grow>
              <Notice message={t('selling.favorites.hint')} />
            </Column>
            <Button label={t('common.done')} onPress={finishEditing} />
          </Row>
        ) : (
          props.banner
        )}
      </Column>
      <ItemGrid
        listKey={isSearching ? 'search' : group?.key}
        items={visibleItems}
        bottomInset={props.bottomInset}
        footer={renderFooter()}
        renderItem={(item) =>
          isEditing ? (
            <ItemTile
              item={item}
              isFavorite={favoriteIds.includes(item.id)}
              onPress={toggleFavorite}
            />
          ) : (
            <ItemTile item={item} onPress={props.onSelect} />
          )
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.md, paddingVertical: 6 },
  editButton: { alignSelf: 'center', borderRadius: radii.pill },
});
