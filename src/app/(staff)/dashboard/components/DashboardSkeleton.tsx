import type { ReactElement } from 'react';

import { Column, Row, Skeleton } from '@/components';
import { useBreakpoint } from '@/lib/useBreakpoint';

/** The shape of the key figures above a chart. */
export function DashboardSkeleton(): ReactElement {
  const columnCount = useBreakpoint().isTablet ? 4 : 2;
  return (
    <>
      <Row aria-hidden>
        {Array.from({ length: columnCount }, (_, index) => (
          <Column key={index} grow>
            <Skeleton cardCount={4 / columnCount} />
          </Column>
        ))}
      </Row>
      <Skeleton cardCount={1} lineCount={7} />
    </>
  );
}
