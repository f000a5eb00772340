import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listPromoCodesOptions, type PromoCodeResponse } from '@/api';
import { useWorkspace } from '@/features/workspace';

export function usePromoCodesQuery(): UseQueryResult<PromoCodeResponse[], unknown> {
  return useQuery({
    ...listPromoCodesOptions({ query: { locationId: useWorkspace().location.id } }),
    select: ({ items }) => items,
    // A use that comes back sends no live update.
    staleTime: 0,
  });
}
