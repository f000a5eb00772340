import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/context';
import { useIsOnline } from '@/stores/connectionStore';

import { probeServer } from './client';
import type { Entity } from './generated/types.gen';
import { openLiveSocket } from './liveSocket';
import { invalidateEntities } from './queryClient';

const POLL_INTERVAL_MS = 5000;
const COALESCE_MS = 300;

function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      setIsForeground(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);
  return isForeground;
}

/** Keeps the cached queries current: by the live socket, or by polling while it is down. */
export function useLiveUpdates(token: string): void {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    let isLive = false;
    let coalesceTimer: ReturnType<typeof setTimeout> | undefined;
    const changedEntities = new Set<Entity>();

    function flushChanges(): void {
      invalidateEntities(queryClient, changedEntities);
      changedEntities.clear();
      coalesceTimer = undefined;
    }

    const stopSocket = openLiveSocket({
      apiUrl,
      token,
      onMessage: (message) => {
        isLive = true;
        if (message.type === 'refetch') void queryClient.invalidateQueries();
        for (const change of message.changes) changedEntities.add(change.entity);
        if (changedEntities.size > 0) coalesceTimer ??= setTimeout(flushChanges, COALESCE_MS);
      },
      onDisconnect: () => {
        isLive = false;
        void probeServer();
      },
    });
    const pollTimer = setInterval(() => {
      // Cancelling in-flight requests would starve any that takes longer than the interval.
      if (!isLive) void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    }, POLL_INTERVAL_MS);

    return () => {
      stopSocket();
      clearInterval(pollTimer);
      clearTimeout(coalesceTimer);
    };
  }, [apiUrl, token, queryClient, isOnline, isForeground]);
}
