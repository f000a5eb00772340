import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useConnectionStore, useIsOnline } from '@/stores/connectionStore';

import { probeServer } from './client';

const PROBE_INTERVAL_MS = 5000;

// NetInfo's own check contacts a third party, and would fail on a venue network without internet.
NetInfo.configure({ reachabilityShouldRun: () => false });

export function useConnectionMonitor(): void {
  const isOnline = useIsOnline();

  useEffect(
    () =>
      NetInfo.addEventListener(({ isConnected }) => {
        useConnectionStore.setState({ hasNetwork: isConnected !== false });
        if (isConnected !== false) void probeServer();
      }),
    [],
  );

  useEffect(() => {
    if (isOnline) return;
    const timer = setInterval(() => void probeServer(), PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOnline]);
}
