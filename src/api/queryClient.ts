import { QueryClient } from '@tanstack/react-query';

import type { Entity } from './generated/types.gen';

/** The OpenAPI tags whose queries show each entity. */
const TAGS_BY_ENTITY: Record<Entity, readonly string[]> = {
  access: ['auth', 'tills', 'locations', 'team'],
  activity: ['catalog', 'slots'],
  bill: ['documents', 'payments', 'sales', 'reservations'],
  gift_card: ['gift_cards', 'sales'],
  payment: ['documents', 'payments', 'sales', 'reservations', 'cash_sessions'],
  sale: ['sales', 'payments'],
  customer: ['documents', 'customers', 'reservations'],
  document: ['documents', 'payments'],
  data_request: ['data_requests'],
  location: ['locations'],
  organization: ['auth', 'locations'],
  online_booking: ['online_booking'],
  payment_link: ['online_booking'],
  product: ['inventory'],
  promo_code: ['promo_codes'],
  reservation: ['documents', 'reservations', 'slots'],
  resource: ['schedule', 'slots'],
  shift: ['schedule'],
  slot: ['slots'],
  supplier: ['inventory'],
  ticket: ['reservations', 'slots'],
  till: ['tills', 'cash_sessions'],
};

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Live updates invalidate queries, and the connection monitor decides when to try again.
      queries: { staleTime: 60_000, retry: false, networkMode: 'always' },
      // A write must fail at once rather than be queued and sent later without the user.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function invalidateEntities(queryClient: QueryClient, entities: Iterable<Entity>): void {
  const tags = new Set([...entities].flatMap((entity) => TAGS_BY_ENTITY[entity]));
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => {
      const [key] = queryKey as [{ tags?: string[] }];
      return key.tags?.some((tag) => tags.has(tag)) ?? false;
    },
  });
}
