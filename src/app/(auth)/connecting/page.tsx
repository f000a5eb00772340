import type { ReactElement } from 'react';

import { Skeleton } from '@/components';
import { useRefresh } from '@/features/data';
import { ConnectionRequired, WelcomeScreen } from '@/features/shell';
import { useIsOnline } from '@/stores/connectionStore';

export function ConnectingPage({ hasFailed }: { hasFailed: boolean }): ReactElement {
  const refresh = useRefresh();
  const isOnline = useIsOnline();
  return (
    <WelcomeScreen>
      {hasFailed || !isOnline ? (
        <ConnectionRequired onRetry={refresh} />
      ) : (
        <Skeleton cardCount={2} lineCount={1} />
      )}
    </WelcomeScreen>
  );
}
