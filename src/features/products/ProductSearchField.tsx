import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, SearchField } from '@/components';
import { createScanDetector } from '@/lib/scanDetector';

type ProductSearchFieldProps = {
  value: string;
  onChangeText(text: string): void;
  /** Called on Enter with text that may be a barcode. Resolves to true if it was one. */
  onSubmitBarcode(barcode: string): Promise<boolean>;
  onOpenCamera(): void;
};

/** A search field that also accepts a barcode, typed or from a keyboard-mode scanner. */
export function ProductSearchField(props: ProductSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [scanDetector] = useState(createScanDetector);

  function changeText(text: string): void {
    scanDetector.recordText(text, Date.now());
    props.onChangeText(text);
  }

  async function submitText(text: string): Promise<void> {
    const { barcode } = scanDetector.splitText();
    for (const candidate of new Set([barcode, text.trim()])) {
      if (candidate && (await props.onSubmitBarcode(candidate))) return changeText('');
    }
  }

  return (
    <SearchField
      placeholder={t('inventory.search')}
      value={props.value}
      onChangeText={changeText}
      onSubmitEditing={({ nativeEvent }) => void submitText(nativeEvent.text)}
      action={
        <IconButton
          icon="maximize"
          label={t('inventory.scanTitle')}
          color="primary"
          requiresConnection
          onPress={props.onOpenCamera}
        />
      }
    />
  );
}
