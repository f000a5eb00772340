import { useEffect, useState } from 'preact/hooks';

import { type RequestError, sendRequest } from './client';
import { usePublicUrl } from '../context';

export type Resource<Data> = { data?: Data; error?: RequestError; reload(): void };

type Result<Data> = { url: string; data?: Data; error?: RequestError };

type ResourceOptions<Data> = {
  initialData?: Data;
  /** The delay before the next request, or null to stop polling. */
  getPollIntervalMs?(data: Data): number | null;
};

/** Loads `path`. Loaded data stays while it is reloaded, and after a reload fails. */
export function useResource<Data>(
  path: string,
  { initialData, getPollIntervalMs }: ResourceOptions<Data> = {},
): Resource<Data> & { setData(data: Data): void } {
  const url = usePublicUrl()(path);
  const [result, setResult] = useState<Result<Data>>({ url, data: initialData });
  const [requestCount, setRequestCount] = useState(0);
  const { data, error } = result.url === url ? result : ({} as Result<Data>);

  useEffect(() => {
    let isCurrent = true;
    sendRequest<Data>(url).then(
      (data) => isCurrent && setResult({ url, data }),
      (error: RequestError) =>
        isCurrent &&
        setResult((previous) => ({
          url,
          error,
          data: previous.url === url ? previous.data : undefined,
        })),
    );
    return () => {
      isCurrent = false;
    };
  }, [url, requestCount]);

  const intervalMs = data && getPollIntervalMs?.(data);
  useEffect(() => {
    if (!intervalMs) return;
    const timer = setTimeout(() => setRequestCount((count) => count + 1), intervalMs);
    return () => clearTimeout(timer);
  }, [intervalMs, result]);

  function setData(data: Data | undefined): void {
    setResult({ url, data });
    // Also discards the answer to a request that was sent before this change.
    setRequestCount((count) => count + 1);
  }

  return { data, error, setData, reload: () => setData(data) };
}
