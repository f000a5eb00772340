import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingPayment } from '@/api';
import { Card, ListRow, Notice } from '@/components';
import { CheckoutSheet } from '@/features/checkout';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

/** The card payments that keep the session from closing. Each opens its Checkout. */
export function PendingPayments({ payments }: { payments: PendingPayment[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const canResolve = useHasPermission('payment.take');
  const [selected, setSelected] = useState<PendingPayment | null>(null);
  return (
    <>
      {payments.length > 0 && (
        <Card>
          <Notice variant="warning" message={t('drawers.pending', { count: payments.length })} />
          {payments.map((payment) => (
            <ListRow
              key={payment.id}
              icon="credit-card"
              title={joinDetails(
                t(`checkout.methods.${payment.method}`),
                formatMoney(payment.amountCents),
              )}
              subtitle={formatDateTime(payment.createdAt)}
              onPress={canResolve ? () => setSelected(payment) : undefined}
            />
          ))}
        </Card>
      )}
      {selected && (
        <CheckoutSheet
          target={{ targetType: selected.targetType, targetId: selected.targetId }}
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
