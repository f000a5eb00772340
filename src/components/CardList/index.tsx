import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/constants/theme';

import { FLOATING_BUTTON_CLEARANCE } from '../Button';
import { Column } from '../Layout';
import { SCROLL_TAB_INDEX, useRefreshControl } from '../Screen';

export type CardListProps<Item> = {
  items: readonly Item[];
  renderItem(item: Item, index: number): ReactNode;
  header?: ReactNode;
  /** Follows the items; it also holds the loading, empty and error states. */
  footer?: ReactNode;
  hasFloatingButton?: boolean;
  onRefresh?(): Promise<unknown>;
  onEndReached?(): void;
};

/** A virtualized column of cards. Rows are recycled, so they must hold no state. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const paddingBottom = bottom + (props.hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : spacing.xs);
  return (
    <View style={styles.list}>
      <FlashList
        data={props.items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <Column style={styles.row}>{props.renderItem(item, index)}</Column>
        )}
        ListHeaderComponent={
          props.header ? <Column style={styles.row}>{props.header}</Column> : null
        }
        ListFooterComponent={
          props.footer ? <Column style={styles.row}>{props.footer}</Column> : null
        }
        tabIndex={SCROLL_TAB_INDEX}
        refreshControl={useRefreshControl(props.onRefresh)}
        onEndReached={props.onEndReached}
        onEndReachedThreshold={1}
        // Otherwise rows inserted at the top, as by a cleared search, stay scrolled out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // A browser would blur the search field on any scroll, including one caused by its results.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        contentContainerStyle={{ paddingTop: 6, paddingBottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.contentMaxWidth },
  row: { gap: 10, paddingHorizontal: spacing.md, paddingBottom: 10 },
});
