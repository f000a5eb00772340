import { t } from 'i18next';

import type { ProductResponse } from '@/api';
import type { Status } from '@/components';

export const MAX_STOCK_QUANTITY = 1_000_000;

/** Returns null while the stock needs no attention. */
export function getStockAlert(product: ProductResponse): Status | null {
  if (!product.isLowStock || product.archived) return null;
  if (product.stockQty < 0) return { label: t('inventory.stock.negative'), tone: 'error' };
  if (product.stockQty === 0) return { label: t('inventory.stock.out'), tone: 'error' };
  return { label: t('inventory.stock.low'), tone: 'warning' };
}

export function formatStockQuantity(qty: number): string {
  return String(qty).replace('-', '−');
}
