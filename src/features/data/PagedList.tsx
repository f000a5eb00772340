import type { ReactElement, ReactNode } from 'react';

import { CardList, type CardListProps, Skeleton } from '@/components';

import { QueryPlaceholder } from './QueryView';
import type { PagedQuery } from './usePagedQuery';
import { useRefresh } from './useRefresh';

type PagedListProps<Item> = Pick<CardListProps<Item>, 'header' | 'hasFloatingButton'> & {
  query: PagedQuery<Item>;
  renderItem(item: Item, previousItem: Item | undefined): ReactNode;
  emptyState: ReactNode;
  skeleton?: ReactNode;
};

/** An infinite list with its loading, empty and error states. */
export function PagedList<Item extends { id: string }>(props: PagedListProps<Item>): ReactElement {
  const { query, renderItem, emptyState, skeleton, ...listProps } = props;
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];

  function renderFooter(): ReactNode {
    if (!query.data) return <QueryPlaceholder query={query} skeleton={skeleton} />;
    if (query.isFetchNextPageError) {
      return <QueryPlaceholder query={{ ...query, refetch: query.fetchNextPage }} />;
    }
    if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
    return items.length === 0 && emptyState;
  }

  return (
    <CardList
      {...listProps}
      items={items}
      renderItem={(item, index) => renderItem(item, items[index - 1])}
      footer={renderFooter()}
      onRefresh={useRefresh()}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
      }}
    />
  );
}
