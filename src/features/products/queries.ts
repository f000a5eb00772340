import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  getInventorySummaryOptions,
  type InventorySummary,
  listSuppliersOptions,
  type ProductResponse,
  sdk,
  type SupplierResponse,
} from '@/api';
import { useWorkspace } from '@/features/workspace';

export function useInventorySummaryQuery(): UseQueryResult<InventorySummary, unknown> {
  const locationId = useWorkspace().location.id;
  return useQuery(getInventorySummaryOptions({ query: { locationId } }));
}

export function useSuppliersQuery(): UseQueryResult<SupplierResponse[], unknown> {
  return useQuery({ ...listSuppliersOptions(), select: (page) => page.items });
}

/** The server compares barcodes, because it knows their equivalent representations. */
export async function findProductByBarcode(
  locationId: string,
  barcode: string,
): Promise<ProductResponse | undefined> {
  const { data } = await sdk.listProducts({ query: { locationId, barcode }, throwOnError: true });
  return data.items[0];
}
