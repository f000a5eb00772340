import type { ReactElement } from 'react';

import { Sheet } from '@/components';

import { CameraScanner } from './CameraScanner';

type CodeScannerSheetProps = {
  title: string;
  hint: string;
  onScan(code: string): void;
  onClose(): void;
};

/** Reads one ticket or gift card code with the camera, then closes. */
export function CodeScannerSheet(props: CodeScannerSheetProps): ReactElement {
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <CameraScanner
        barcodeTypes={['qr']}
        hint={props.hint}
        onScan={(code) => {
          props.onScan(code);
          props.onClose();
        }}
      />
    </Sheet>
  );
}
