import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getReservationOptions, getReservationQueryKey, type ReservationDetail } from '@/api';

export function useReservationQuery(
  reservationId: string,
): UseQueryResult<ReservationDetail, unknown> {
  return useQuery(getReservationOptions({ path: { reservation_id: reservationId } }));
}

export function getReservationKey(
  reservationId: string,
): ReturnType<typeof getReservationQueryKey> {
  return getReservationQueryKey({ path: { reservation_id: reservationId } });
}
