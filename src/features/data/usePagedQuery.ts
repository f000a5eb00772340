import {
  type InfiniteData,
  keepPreviousData,
  type QueryFunction,
  type QueryKey,
  type SkipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

type Page<Item> = { items: Item[]; nextCursor: string | null };

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

type GeneratedOptions<Item> = {
  queryKey: QueryKey;
  queryFn?: SkipToken | ((context: never) => Page<Item> | Promise<Page<Item>>);
};

/** Follows the cursors of a generated `…InfiniteOptions`. Rows stay while new filters load. */
export function usePagedQuery<Item>(options: GeneratedOptions<Item>): PagedQuery<Item> {
  return useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: options.queryFn as QueryFunction<Page<Item>, QueryKey, unknown>,
    // The generated query function reads an object as "no cursor".
    initialPageParam: {} as unknown,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
  });
}
