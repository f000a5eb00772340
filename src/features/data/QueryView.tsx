import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { describeError } from '@/api/errors';
import { ErrorState, ScrollPage, Skeleton } from '@/components';

type QueryState<Data> = Pick<UseQueryResult<Data, unknown>, 'data' | 'error'> & {
  refetch(): Promise<unknown>;
};

type PlaceholderProps = { query: QueryState<unknown>; skeleton?: ReactNode };

/** The placeholder of a query that has no data: its error with Retry, or a skeleton. */
export function QueryPlaceholder({ query, skeleton = <Skeleton /> }: PlaceholderProps): ReactNode {
  if (!query.error) return skeleton;
  return <ErrorState message={describeError(query.error)} onRetry={() => void query.refetch()} />;
}

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders loaded data, which stays on screen while it is refetched. */
export function QueryView<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return <QueryPlaceholder query={query} skeleton={skeleton} />;
}

/** A `QueryView` for a whole screen: `children` bring their own scrolling content and footer. */
export function QueryPage<Data>({ query, skeleton, children }: QueryViewProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  return (
    <ScrollPage>
      <QueryPlaceholder query={query} skeleton={skeleton} />
    </ScrollPage>
  );
}
