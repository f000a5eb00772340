import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listResourcesOptions, type ResourceWithUses } from '@/api';

export function useResourcesQuery(locationId: string): UseQueryResult<ResourceWithUses[], unknown> {
  return useQuery({
    ...listResourcesOptions({ query: { locationId } }),
    select: (page) => page.items,
  });
}
