import { useEffect, useState } from 'react';

/** Re-renders the caller every `intervalMs`. */
export function useCurrentTime(intervalMs = 15_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
