import { useQueryClient } from '@tanstack/react-query';

/** Returns the pull-to-refresh handler: it refetches everything on screen. */
export function useRefresh(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries();
}
