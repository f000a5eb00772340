import type { ReactElement } from 'react';

import { ScrollPage, Skeleton } from '@/components';

/** Holds the detail pane's width while its list loads, so that the list does not move afterwards. */
export function PaneSkeleton(): ReactElement {
  return (
    <ScrollPage>
      <Skeleton cardCount={3} lineCount={3} />
    </ScrollPage>
  );
}
