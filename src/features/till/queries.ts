import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getTillStaffOptions,
  listTillsOptions,
  type Permission,
  type TillResponse,
  type TillStaff,
} from '@/api';
import { useWorkspace } from '@/features/workspace';
import { useTillStore } from '@/stores/tillStore';

const TILL_PERMISSIONS: Permission[] = [
  'payment.take',
  'cash_session.operate',
  'till.manage',
  'journal.view',
];

/** The current location's tills, without the archived ones. */
export function useTillsQuery(): UseQueryResult<TillResponse[], unknown> {
  const { member, location } = useWorkspace();
  return useQuery({
    ...listTillsOptions({ query: { locationId: location.id } }),
    select: (page) => page.items,
    enabled: TILL_PERMISSIONS.some((permission) => member.permissions.includes(permission)),
  });
}

/** The device's till, if it is at the current location. */
export function useCurrentTill(): TillResponse | undefined {
  const tillId = useTillStore((state) => state.tillId);
  return useTillsQuery().data?.find(({ id }) => id === tillId);
}

export function useTillStaff(tillId: string | null): TillStaff | undefined {
  return useQuery({
    ...getTillStaffOptions({ path: { till_id: tillId ?? '' } }),
    enabled: tillId !== null,
  }).data;
}
