import type { BarcodeType } from 'expo-camera';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components';
import { CameraScanner } from '@/features/scanner';
import { createScanFilter } from '@/lib/scanFilter';

const BARCODE_TYPES: BarcodeType[] = [
  'ean13',
  'ean8',
  'upc_a',
  'upc_e',
  'itf14',
  'code128',
  'code39',
  'datamatrix',
  'qr',
];

type BarcodeSheetProps = { onScan(barcode: string): void; onClose(): void; children?: ReactNode };

/** Reads product barcodes with the camera. A barcode that stays in view is reported once. */
export function BarcodeSheet({ onScan, onClose, children }: BarcodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isNewScan] = useState(createScanFilter);
  return (
    <Sheet title={t('inventory.scanTitle')} onClose={onClose}>
      <CameraScanner
        barcodeTypes={BARCODE_TYPES}
        hint={t('inventory.scanHint')}
        onScan={(barcode) => isNewScan(barcode, Date.now()) && onScan(barcode)}
      />
      {children}
    </Sheet>
  );
}
