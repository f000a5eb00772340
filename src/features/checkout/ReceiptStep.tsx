import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse, PaymentTargetResponse } from '@/api';
import { Button, Message, OfflineBanner, SheetFooter, TotalRow } from '@/components';
import { ReceiptActions } from '@/features/printing';
import { useCurrentTill } from '@/features/till';
import { useFormatter, useHasPermission } from '@/features/workspace';

import { ChangeRow } from './ChangeRow';
import { CheckInNow } from './CheckInNow';
import { useCheckoutStore } from './checkoutStore';
import { SaleNotices } from './SaleNotices';

type ReceiptStepProps = {
  target: PaymentTargetResponse;
  /** The payments that succeeded since the sheet opened. */
  payments: PaymentResponse[];
  onDone(): void;
};

function listReceiptIds({ target, payments }: ReceiptStepProps): string[] {
  // A sale's tenders share one receipt; any other payment has its own.
  const receiptIds =
    payments.length > 0 && target.targetType !== 'sale'
      ? payments.map(({ receiptId }) => receiptId)
      : [target.receiptId];
  return receiptIds.filter((receiptId) => receiptId !== null);
}

/** The end of Checkout: the change, then print, e-mail and check-in, by the till's defaults. */
export function ReceiptStep(props: ReceiptStepProps): ReactElement {
  const { target, payments } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const till = useCurrentTill();
  const canCheckIn = useHasPermission('ticket.scan');
  const isSale = target.targetType === 'sale';
  const isPaid = target.balanceCents <= 0;
  const receiptIds = listReceiptIds(props);

  const [appliesDefaults] = useState(
    () =>
      (isSale || payments.length > 0) &&
      useCheckoutStore.getState().completedReceiptId !== target.receiptId,
  );
  useEffect(
    () => useCheckoutStore.setState({ completedReceiptId: target.receiptId }),
    [target.receiptId],
  );

  return (
    <>
      <Message
        icon="check"
        variant="success"
        title={t(isPaid ? 'checkout.paidInFull' : 'checkout.paidInPart')}
        message={t('checkout.amountPaid', { amount: formatMoney(target.paidCents) })}
      />
      <ChangeRow changeCents={payments.at(-1)?.changeCents ?? 0} />
      {!isPaid && (
        <TotalRow
          variant="due"
          label={t('checkout.leftToPay')}
          value={formatMoney(target.balanceCents)}
        />
      )}
      {isSale && <SaleNotices saleId={target.targetId} />}
      <OfflineBanner />
      {receiptIds.length > 0 && (
        <ReceiptActions
          receiptIds={receiptIds}
          customerEmail={target.customer?.email}
          printsAutomatically={appliesDefaults && till?.printsByDefault}
          onDone={props.onDone}
        />
      )}
      {canCheckIn && (
        // A reservation may be paid before its party arrives, so only a sale is admitted by default.
        <CheckInNow
          target={target}
          startsAutomatically={appliesDefaults && isSale && Boolean(till?.checksInByDefault)}
        />
      )}
      {receiptIds.length === 0 && (
        <SheetFooter>
          <Button label={t('common.done')} onPress={props.onDone} />
        </SheetFooter>
      )}
    </>
  );
}
