import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaymentTargetOptions, type PaymentTargetResponse, type RefundResponse } from '@/api';
import { Message, Sheet, Skeleton, useSheetStep } from '@/components';
import type { CheckoutTarget } from '@/features/checkout';
import { QueryView } from '@/features/data';
import { useHasPermission } from '@/features/workspace';

import { RefundForm } from './RefundForm';
import { RefundResult } from './RefundResult';
import { listRefundableLines } from './refundValues';

/** A cashier sees the refund actions too: a manager's PIN approves each one. */
export function useCanRefund(): boolean {
  const canTakePayment = useHasPermission('payment.take');
  return useHasPermission('payment.refund') || canTakePayment;
}

function RefundSteps(props: { target: PaymentTargetResponse; onClose(): void }): ReactElement {
  const { target, onClose } = props;
  const { t } = useTranslation();
  const [refund, setRefund] = useState<RefundResponse>();
  // Evaluated on mount: a refetch must not remove the form while it retries an unanswered refund.
  const [isRefundable] = useState(
    target.refundableCents > 0 || listRefundableLines(target).length > 0,
  );
  useSheetStep(refund !== undefined);
  if (refund) {
    return <RefundResult refund={refund} customerEmail={target.customer?.email} onDone={onClose} />;
  }
  if (isRefundable) return <RefundForm target={target} onRefunded={setRefund} />;
  return (
    <Message
      icon="corner-up-left"
      title={t('refunds.emptyTitle')}
      message={t('refunds.emptyMessage')}
      action={{ label: t('common.goBack'), variant: 'secondary', onPress: onClose }}
    />
  );
}

/** Refunds items or an amount of a sale, a reservation or an invoice. */
export function RefundSheet(props: { target: CheckoutTarget; onClose(): void }): ReactElement {
  const { targetType, targetId } = props.target;
  const { t } = useTranslation();
  const query = useQuery({
    ...getPaymentTargetOptions({ path: { target_type: targetType, target_id: targetId } }),
    gcTime: 0,
  });
  return (
    <Sheet title={t('refunds.title')} onClose={props.onClose}>
      <QueryView query={query} skeleton={<Skeleton cardCount={2} />}>
        {(target) => <RefundSteps target={target} onClose={props.onClose} />}
      </QueryView>
    </Sheet>
  );
}
