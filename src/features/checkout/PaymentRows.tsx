import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse } from '@/api';
import { AmountRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type PaymentRowsProps = {
  totalCents: number;
  payments: readonly PaymentResponse[];
  hidesDates?: boolean;
};

function PaymentRow(props: { payment: PaymentResponse; hidesDate?: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDate, formatDateTime } = useFormatter();
  const { method, kind, status, amountCents, excessCents, externalRef, createdAt } = props.payment;
  const methodName = t(`checkout.methods.${method}`);
  // A transfer is recorded after the day on which the bank received it.
  const dateText =
    method === 'transfer'
      ? formatDate(props.payment.businessDate, 'short')
      : formatDateTime(createdAt);
  const label = joinDetails(
    kind !== 'payment' && t(`checkout.kinds.${kind}`),
    method === 'giftcard' && externalRef ? `${methodName} ··${externalRef}` : methodName,
    status === 'pending'
      ? t('checkout.pending')
      : !props.hidesDate && method !== 'prepaid' && dateText,
  );
  const amount = formatMoney(Math.abs(amountCents - excessCents));
  if (status === 'pending') return <AmountRow label={label} value={amount} color="warning" />;
  if (amountCents < 0) return <AmountRow label={label} value={`+${amount}`} />;
  return <AmountRow label={label} value={`−${amount}`} color="success" />;
}

/** A total, followed by the payments that reduce it. */
export function PaymentRows({ totalCents, payments, hidesDates }: PaymentRowsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <>
      <AmountRow label={t('common.total')} value={formatMoney(totalCents)} />
      {payments
        .filter((payment) => payment.status !== 'failed')
        .map((payment) => (
          <PaymentRow key={payment.id} payment={payment} hidesDate={hidesDates} />
        ))}
    </>
  );
}
