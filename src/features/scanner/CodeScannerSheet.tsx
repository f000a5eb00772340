import type { BarcodeType } from 'expo-camera';
import { type ReactElement, useRef } from 'react';

import { Sheet } from '@/components';

import { CameraScanner } from './CameraScanner';

/** Gatehouse prints QR codes; an imported gift card can carry a linear barcode. */
export const CODE_BARCODE_TYPES: BarcodeType[] = ['qr', 'code128', 'code39', 'ean13'];

type CodeScannerSheetProps = {
  title: string;
  hint: string;
  onScan(code: string): void;
  onClose(): void;
};

/** Reads one ticket or gift card code with the camera, then closes. */
export function CodeScannerSheet(props: CodeScannerSheetProps): ReactElement {
  // The camera goes on reporting the code while the sheet slides away.
  const hasScannedRef = useRef(false);
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <CameraScanner
        barcodeTypes={CODE_BARCODE_TYPES}
        hint={props.hint}
        onScan={(code) => {
          if (hasScannedRef.current) return;
          hasScannedRef.current = true;
          props.onScan(code);
          props.onClose();
        }}
      />
    </Sheet>
  );
}
