import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, TextField } from '@/components';
import { useFormatter } from '@/features/workspace';
import { parseMoney } from '@/lib/money';

import type { TenderProps } from '../types';
import { ConfirmButton } from './ConfirmButton';

export function VoucherTender(props: TenderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [valueText, setValueText] = useState('');
  const payableCents = props.target.voucherPayableCents;
  const faceValueCents = parseMoney(valueText) ?? 0;
  const excessCents = faceValueCents - payableCents;

  if (payableCents === 0)
    return <Notice variant="warning" message={t('checkout.voucher.blocked')} />;
  return (
    <>
      <TextField
        label={t('checkout.voucher.value')}
        hint={t('checkout.voucher.hint', { amount: formatMoney(payableCents) })}
        error={valueText && parseMoney(valueText) === null ? t('validation.amount') : undefined}
        kind="decimal"
        unit="€"
        autoFocus
        value={valueText}
        onChangeText={setValueText}
      />
      {excessCents > 0 && (
        <Notice
          variant="warning"
          message={t('checkout.voucher.excess', { amount: formatMoney(excessCents) })}
        />
      )}
      <ConfirmButton
        {...props}
        amountCents={faceValueCents}
        onPress={() => props.onSubmit({ amountCents: faceValueCents })}
      />
    </>
  );
}
