import { useState } from 'react';

import type { PagedQuery } from '@/features/data';

/**
 * The id of the record shown beside a list. It moves to the first result, if any, when the results
 * for a new `filterKey` arrive. A live update never moves it, since a sheet may be open on that record.
 */
export function usePaneSelection(
  query: PagedQuery<{ id: string }>,
  filterKey: string,
): [selectedId: string | undefined, selectId: (id?: string) => void] {
  const [selection, setSelection] = useState<{ id?: string; filterKey?: string }>({});
  const items = query.isPlaceholderData ? undefined : query.data?.pages[0]?.items;
  if (items && selection.filterKey !== filterKey) setSelection({ id: items[0]?.id, filterKey });
  return [selection.id, (id) => setSelection({ id, filterKey })];
}
