import { useEffect, useState } from 'preact/hooks';

import { type RequestError, sendRequest } from '../api/client';
import type { PublicPriceQuote, PriceQuoteRequest } from '../api/types';
import { useLocation, usePublicUrl } from '../context';

export type QuoteState = {
  /** The latest answer for the same slot, which stays on screen while the next one loads. */
  quote?: PublicPriceQuote;
  /** True when `quote` answers the current request. Only then may its total be agreed to. */
  isCurrent: boolean;
  error?: RequestError;
  reload(): void;
};

type Result = { body?: string; slotId?: string; quote?: PublicPriceQuote; error?: RequestError };

/** Keeps the server's price of `request` up to date. An undefined `request` asks for nothing. */
export function usePriceQuote(request: PriceQuoteRequest | undefined): QuoteState {
  const url = usePublicUrl()(`locations/${useLocation().id}/price-quotes`);
  const [result, setResult] = useState<Result>({});
  const [requestCount, setRequestCount] = useState(0);
  const body = request && JSON.stringify(request);
  const slotId = request?.slotId;

  useEffect(() => {
    if (!body) return;
    let isLatest = true;
    const headers = { 'Content-Type': 'application/json' };
    sendRequest<PublicPriceQuote>(url, { method: 'POST', headers, body }).then(
      (quote) => isLatest && setResult({ body, slotId, quote }),
      (error: RequestError) => isLatest && setResult({ body, error }),
    );
    return () => {
      isLatest = false;
    };
  }, [url, body, slotId, requestCount]);

  return {
    quote: result.slotId === slotId ? result.quote : undefined,
    isCurrent: result.body === body && result.quote !== undefined,
    error: result.body === body ? result.error : undefined,
    reload: () => {
      setResult({ slotId: result.slotId, quote: result.quote });
      setRequestCount((count) => count + 1);
    },
  };
}
