import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { type ChangeQuote, type ChangeQuoteRequest, type ReservationDetail, sdk } from '@/api';

export type QuoteState<Quote> = {
  /** The latest answer, which stays on screen while the next one loads. */
  quote: Quote | undefined;
  /** Set only when it answers the current request. Only its total may be agreed to. */
  currentQuote: Quote | undefined;
  /** True while a request has no answer. */
  isAwaited: boolean;
  error: unknown;
  refetch(): Promise<unknown>;
};

/** Keeps the server's price of `request` up to date. A null `request` asks for nothing. */
export function useQuote<Request, Quote extends object>(
  key: readonly unknown[],
  request: Request | null,
  fetchQuote: (request: Request, signal: AbortSignal) => Promise<{ data: Quote }>,
): QuoteState<Quote> {
  const { data, error, isPlaceholderData, refetch } = useQuery<object>({
    queryKey: [{ tags: ['catalog'] }, ...key, request],
    queryFn: async ({ signal }) => (await fetchQuote(request as Request, signal)).data,
    enabled: request !== null,
    placeholderData: keepPreviousData,
  });
  const quote = request === null ? undefined : (data as Quote | undefined);
  const currentQuote = isPlaceholderData ? undefined : quote;
  return { quote, currentQuote, isAwaited: request !== null && !currentQuote, error, refetch };
}

/** What `reservation` would cost after a change. A member who sees no amounts gets no quote. */
export function useChangeQuote(
  reservation: ReservationDetail,
  request: ChangeQuoteRequest | null,
): QuoteState<ChangeQuote> {
  const { id, version, totalCents } = reservation;
  return useQuote(
    ['changeQuote', id, version, totalCents],
    totalCents === null ? null : request,
    (body, signal) =>
      sdk.createChangeQuote({ path: { reservation_id: id }, body, signal, throwOnError: true }),
  );
}
