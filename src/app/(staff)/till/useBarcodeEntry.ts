import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { showToast } from '@/components';
import { findProductByBarcode } from '@/features/products';
import { useWorkspace } from '@/features/workspace';
import { playHapticFeedback } from '@/services/haptics';
import { addBasketItem } from '@/stores/basketStore';

import { buildProductItem, type CatalogItem, toBasketItem } from './catalog';

type BarcodeEntry = {
  /** For text that may be a search rather than a barcode. Resolves to true if an item was added. */
  tryBarcode(text: string): Promise<boolean>;
  /** For a scanner's input: an unknown barcode is reported. */
  addBarcode(barcode: string): void;
};

export function useBarcodeEntry(items: CatalogItem[]): BarcodeEntry {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;

  async function findItem(barcode: string): Promise<CatalogItem | undefined> {
    // An exact match needs no request, so the line is in the basket before the next tap.
    const item = items.find((candidate) => candidate.barcode === barcode);
    if (item) return item;
    const product = await findProductByBarcode(locationId, barcode);
    return product && buildProductItem(product);
  }

  function reportFailure(message: string): void {
    playHapticFeedback('error');
    showToast('error', message);
  }

  async function addItem(barcode: string, onUnknown?: () => void): Promise<boolean> {
    try {
      const item = await findItem(barcode);
      if (item) {
        addBasketItem(toBasketItem(item));
        playHapticFeedback('success');
        return true;
      }
      onUnknown?.();
    } catch (error) {
      reportFailure(describeError(error));
    }
    return false;
  }

  return {
    tryBarcode: addItem,
    addBarcode: (barcode) =>
      void addItem(barcode, () => reportFailure(t('inventory.unknownBarcode'))),
  };
}
