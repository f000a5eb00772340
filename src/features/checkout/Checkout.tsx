import { type ReactElement, type Ref, useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { cancelSaleMutation, type PaymentTargetResponse } from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import { Message, showToast, TextButton, useSheetStep } from '@/components';
import { useWrite } from '@/features/data';
import { useUnpaidLink } from '@/features/payment-link';
import { usePrinter } from '@/features/printing';
import { useIsOnline } from '@/stores/connectionStore';

import { isReaderPending } from './isReaderPending';
import { LeaveSaleStep } from './LeaveSaleStep';
import { PaymentStep } from './PaymentStep';
import { ReceiptStep } from './ReceiptStep';
import type { CheckoutOutcome } from './types';
import { usePayment } from './usePayment';

export type CheckoutHandle = { requestClose(): void };

type CheckoutProps = {
  ref: Ref<CheckoutHandle>;
  target: PaymentTargetResponse;
  onClose(outcome: CheckoutOutcome): void;
};

/** Chooses the step from the server's state of `target`, and decides what closing means. */
export function Checkout({ ref, target, onClose }: CheckoutProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const printer = usePrinter();
  const controls = usePayment(target);
  const isLinkPending = useUnpaidLink(target.targetId)?.status === 'pending';
  const [isLeaving, setIsLeaving] = useState(false);
  const [initialPaymentIds] = useState(() =>
    target.payments.filter(({ status }) => status !== 'pending').map(({ id }) => id),
  );

  const newPayments = target.payments.filter(({ id }) => !initialPaymentIds.includes(id));
  const takenPayments = newPayments.filter(({ status }) => status === 'succeeded');
  const isSale = target.targetType === 'sale';
  const hasPendingCharge = target.payments.some(isReaderPending);
  const hasPayments =
    controls.isUnanswered || target.payments.some(({ status }) => status !== 'failed');
  const isPaid = target.isPaid && !hasPendingCharge;

  useSheetStep(isPaid || isLeaving || hasPendingCharge);

  const cancellation = useWrite(cancelSaleMutation(), {
    onSuccess: (sale) => {
      if (sale.payments.every(({ status }) => status === 'failed')) return onClose('unpaid');
      if (sale.payments.some(({ method }) => method === 'cash')) printer.openDrawer();
      showToast('success', t('checkout.leave.cancelled'));
      onClose('cancelled');
    },
    onError: (error) => {
      // An open sale without a payment expires by itself.
      const canClose = !hasPayments && isOutcomeUnknown(error);
      if (canClose) onClose('unpaid');
      return canClose;
    },
  });

  function cancelSale(): void {
    cancellation.submit({ path: { sale_id: target.targetId }, body: { tillId: controls.tillId } });
  }

  function requestClose(): void {
    if (isPaid) onClose('paid');
    else if (!isSale || !target.isPayable) onClose('unpaid');
    else if (hasPayments || isLinkPending || controls.isBusy) setIsLeaving(!isLeaving);
    else if (isOnline) cancelSale();
    else onClose('unpaid');
  }
  useImperativeHandle(ref, () => ({ requestClose }));

  if (isPaid || (isLeaving && !isSale)) {
    return <ReceiptStep target={target} payments={takenPayments} onDone={requestClose} />;
  }
  if (!target.isPayable && !hasPendingCharge && !cancellation.isPending) {
    return (
      <Message
        icon="slash"
        title={t('checkout.notPayable.title')}
        message={t(`checkout.notPayable.${target.targetType}`)}
        action={{ label: t('common.goBack'), onPress: requestClose }}
      />
    );
  }
  if (isLeaving) {
    return (
      <LeaveSaleStep
        payments={target.payments}
        isCancelling={cancellation.isPending}
        onSetAside={() => onClose('set_aside')}
        onCancel={cancelSale}
        onBack={() => setIsLeaving(false)}
      />
    );
  }
  const canLeave = isSale ? hasPayments : takenPayments.length > 0 && !hasPendingCharge;
  return (
    <>
      <PaymentStep
        target={target}
        lastPayment={newPayments.at(-1)}
        isBusy={controls.isBusy || cancellation.isPending}
        leaveButton={
          canLeave && (
            <TextButton
              label={t(isSale ? 'checkout.leave.action' : 'checkout.payLater')}
              onPress={() => setIsLeaving(true)}
            />
          )
        }
        onSubmit={controls.submitTender}
      />
      {controls.tillSheet}
    </>
  );
}
