import { useQuery } from '@tanstack/react-query';

import {
  getPaymentLinkAvailabilityOptions,
  listPaymentLinksOptions,
  type PaymentLinkResponse,
} from '@/api';

// Expiry writes nothing, so no live update announces it.
const EXPIRY_POLL_INTERVAL_MS = 10_000;

export function useHasPaymentProvider(): boolean | undefined {
  return useQuery(getPaymentLinkAvailabilityOptions()).data?.isAvailable;
}

/** The target's pending or expired link. */
export function useUnpaidLink(targetId: string): PaymentLinkResponse | undefined {
  const query = useQuery({
    ...listPaymentLinksOptions({ query: { targetId } }),
    refetchInterval: ({ state }) =>
      state.data?.items[0]?.status === 'pending' && EXPIRY_POLL_INTERVAL_MS,
  });
  return query.data?.items[0];
}
