import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** For a version conflict: `reload` refetches, then changes the form's `key` to reset it. */
export function useReload(): { key: number; reload(): void } {
  const queryClient = useQueryClient();
  const [key, setKey] = useState(0);
  return {
    key,
    reload: () => void queryClient.invalidateQueries().then(() => setKey((value) => value + 1)),
  };
}
