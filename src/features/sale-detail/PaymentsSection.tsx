import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse, SaleDetail } from '@/api';
import { ListRow, Section, Text, TextButton, TotalRow } from '@/components';
import { BalanceRow, METHOD_ICONS } from '@/features/checkout';
import { CorrectTenderSheet, isCorrectable, useCanRefund } from '@/features/refunds';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

function PaymentRow({ payment }: { payment: PaymentResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const { method, kind, amountCents, changeCents, excessCents, externalRef } = payment;
  const isPending = payment.status === 'pending';
  const receivedColor = isPending ? 'warning' : 'success';
  return (
    <ListRow
      icon={kind === 'payment' ? METHOD_ICONS[method] : 'corner-up-left'}
      title={joinDetails(
        kind !== 'payment' && t(`checkout.kinds.${kind}`),
        t(`checkout.methods.${method}`),
      )}
      subtitle={joinDetails(
        isPending ? t('checkout.pending') : formatDateTime(payment.createdAt),
        externalRef && (method === 'giftcard' ? `··${externalRef}` : externalRef),
        changeCents > 0 && t('sales.change', { amount: formatMoney(changeCents) }),
        excessCents > 0 && t('sales.voucherExcess', { amount: formatMoney(excessCents) }),
        payment.reason,
      )}
      trailing={
        <Text variant="bodyStrong" color={amountCents < 0 ? 'textPrimary' : receivedColor} tabular>
          {formatMoney(amountCents)}
        </Text>
      }
    />
  );
}

export function PaymentsSection({ sale }: { sale: SaleDetail }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const canCorrect = useCanRefund() && sale.payments.some(isCorrectable);
  const payments = sale.payments.filter(({ status }) => status !== 'failed');
  const hasRefund = payments.some(({ kind }) => kind === 'refund');
  const netCents = payments
    .filter(({ status }) => status === 'succeeded')
    .reduce((total, { amountCents }) => total + amountCents, 0);
  const { balanceCents } = sale;
  if (payments.length === 0) return null;
  return (
    <Section
      title={t('reservations.payments')}
      action={
        canCorrect && (
          <TextButton
            label={t('refunds.correct.action')}
            requiresConnection
            onPress={() => setIsCorrecting(true)}
          />
        )
      }
    >
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
      {hasRefund && <TotalRow label={t('sales.afterRefunds')} value={formatMoney(netCents)} />}
      {balanceCents !== 0 && <BalanceRow balanceCents={balanceCents} />}
      {isCorrecting && (
        <CorrectTenderSheet payments={sale.payments} onClose={() => setIsCorrecting(false)} />
      )}
    </Section>
  );
}
