import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton, Row } from '@/components';
import { TextInput } from '@/components/TextField/TextInput';
import { colors, radii, sizes, typography } from '@/constants/theme';
import { createScanDetector, PAUSE_MS, type ScanDetector } from '@/lib/scanDetector';
import { MAX_LINE_QUANTITY } from '@/stores/basketStore';

type QuantityStepperProps = {
  label: string;
  qty: number;
  onChange(qty: number): void;
  onScan(barcode: string): void;
};

function parseQuantity(text: string): number | null {
  return /^\d+$/.test(text) && Number(text) <= MAX_LINE_QUANTITY ? Number(text) : null;
}

/**
 * Unlike `Counter`, it applies typed text only when typing pauses, so that a barcode scanned while
 * it has the focus goes to `onScan` and never becomes the quantity.
 */
export function QuantityStepper(props: QuantityStepperProps): ReactElement {
  const { label, qty, onChange, onScan } = props;
  const { t } = useTranslation();
  const [draft, setDraft] = useState<string | null>(null);
  const scanDetectorRef = useRef<ScanDetector | null>(null);

  // Pressing Pay does not blur the input on a phone, so the quantity cannot wait for a blur.
  const applyPausedDraft = useEffectEvent(() => {
    const typedQty = parseQuantity(draft ?? '');
    if (typedQty) onChange(typedQty);
  });
  useEffect(() => {
    if (!draft) return undefined;
    const timer = setTimeout(() => applyPausedDraft(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  function changeText(text: string): void {
    scanDetectorRef.current ??= createScanDetector();
    scanDetectorRef.current.recordText(text, Date.now());
    setDraft(text);
  }

  function stopEditing(): void {
    scanDetectorRef.current = null;
    setDraft(null);
  }

  function applyDraft(): void {
    const { typedText = '', barcode } = scanDetectorRef.current?.splitText() ?? {};
    stopEditing();
    const typedQty = parseQuantity(typedText);
    if (typedQty !== null) onChange(typedQty);
    if (barcode) onScan(barcode);
  }

  function stepQuantity(delta: number): void {
    stopEditing();
    onChange(qty + delta);
  }

  return (
    <Row gap="none">
      <IconButton
        icon={qty === 1 ? 'trash-2' : 'minus'}
        label={t(qty === 1 ? 'selling.basket.remove' : 'common.decrease', { label })}
        color="primaryText"
        onPress={() => stepQuantity(-1)}
        style={styles.decrease}
      />
      <TextInput
        aria-label={t('selling.basket.quantity', { label })}
        value={draft ?? String(qty)}
        placeholder={String(qty)}
        inputMode="numeric"
        returnKeyType="done"
        onFocus={() => setDraft('')}
        onChangeText={changeText}
        onSubmitEditing={applyDraft}
        onBlur={applyDraft}
        style={[styles.value, qty >= 100 && styles.wideValue]}
      />
      <IconButton
        icon="plus"
        label={t('common.increase', { label })}
        color="onColor"
        disabled={qty >= MAX_LINE_QUANTITY}
        onPress={() => stepQuantity(1)}
        style={styles.increase}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  decrease: { borderRadius: radii.control, backgroundColor: colors.primaryContainer },
  increase: { borderRadius: radii.control, backgroundColor: colors.primary },
  value: {
    fontFamily: typography.cardTitle.fontFamily,
    fontSize: typography.cardTitle.fontSize,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
    borderRadius: radii.control,
    outlineColor: colors.primary,
    outlineOffset: -4,
  },
  wideValue: { width: 64 },
});
