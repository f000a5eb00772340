import { useQuery } from '@tanstack/react-query';

import { listProductsOptions, type ProductResponse } from '@/api';
import { useWorkspace } from '@/features/workspace';

const MAX_PAGE_SIZE = 200;

/** The products at or below their reorder level; empty until they have loaded. */
export function useLowStockProducts(): ProductResponse[] {
  const locationId = useWorkspace().location.id;
  const query = { locationId, lowStock: true, limit: MAX_PAGE_SIZE };
  return useQuery(listProductsOptions({ query })).data?.items ?? [];
}
