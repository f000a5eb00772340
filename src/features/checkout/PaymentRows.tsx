import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse } from '@/api';
import { AmountRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

/** A total, followed by the payments that reduce it. */
export function PaymentRows(props: {
  totalCents: number;
  payments: readonly PaymentResponse[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  return (
    <>
      <AmountRow label={t('common.total')} value={formatMoney(props.totalCents)} />
      {props.payments.map((payment) => (
        <AmountRow
          key={payment.id}
          label={joinDetails(
            t(`checkout.methods.${payment.method}`),
            formatDateTime(payment.createdAt),
          )}
          value={`− ${formatMoney(payment.amountCents)}`}
          color="success"
        />
      ))}
    </>
  );
}
