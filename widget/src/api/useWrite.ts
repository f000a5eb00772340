import { useRef, useState } from 'preact/hooks';

import { generateIdempotencyKey, type RequestError, sendRequest } from './client';
import { usePublicUrl } from '../context';

export type Write<Body> = { submit(body: Body): void; isPending: boolean; error?: RequestError };

type WriteHandlers<Data> = {
  onSuccess(data: Data): void;
  /** Return true when the caller shows the error itself. */
  onError?(error: RequestError): boolean;
};

/** POSTs to `path`. A retry after an unknown outcome reuses its key, so it cannot book twice. */
export function useWrite<Body, Data>(path: string, handlers: WriteHandlers<Data>): Write<Body> {
  const url = usePublicUrl()(path);
  const keysByBody = useRef(new Map<string, string>());
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<RequestError>();

  async function sendBody(body: string): Promise<void> {
    const key = keysByBody.current.get(body) ?? generateIdempotencyKey();
    keysByBody.current.set(body, key);
    setIsPending(true);
    setError(undefined);
    try {
      const headers = { 'Content-Type': 'application/json', 'Idempotency-Key': key };
      handlers.onSuccess(await sendRequest<Data>(url, { method: 'POST', headers, body }));
      keysByBody.current.delete(body);
    } catch (caught) {
      if (!handlers.onError?.(caught as RequestError)) setError(caught as RequestError);
    } finally {
      setIsPending(false);
    }
  }

  return {
    isPending,
    error,
    submit: (body) => {
      if (!isPending) void sendBody(JSON.stringify(body));
    },
  };
}
