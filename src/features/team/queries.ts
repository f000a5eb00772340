import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listRolesOptions, type Role, type RoleResponse } from '@/api';

type RolesByName = Record<Role, RoleResponse>;

/** The owner's role holds every permission that the server knows. */
export function useRolesQuery(): UseQueryResult<RolesByName, unknown> {
  return useQuery({
    ...listRolesOptions(),
    select: ({ items }) =>
      Object.fromEntries(items.map((item) => [item.role, item])) as RolesByName,
  });
}
