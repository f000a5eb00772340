import type { ReactElement } from 'react';

import { createSaleMutation, type SaleCreate } from '@/api';
import { useWrite } from '@/features/data';
import { CapacityRefusalSheet, useCapacityRefusal } from '@/features/reservations';
import { type ApprovalHeaders, toApprovalHeaders, useApproval } from '@/features/till';
import { useBasketStore } from '@/stores/basketStore';

import { toSaleContent } from './pricing';

type BasketPayment = {
  startPayment(expectedTotalCents: number): void;
  isPending: boolean;
  /** Render them: they appear for a discount to approve, or a slot without room. */
  sheets: ReactElement;
};

/** Turns the basket into an open sale, which opens Checkout. */
export function useBasketPayment(tillId: string): BasketPayment {
  const approval = useApproval();
  const capacity = useCapacityRefusal<{ body: SaleCreate; headers?: ApprovalHeaders }>();
  const creation = useWrite(createSaleMutation(), {
    onError: capacity.handleError,
    onSuccess: (sale) =>
      useBasketStore.setState({ checkout: { saleId: sale.id, isResumed: false } }),
  });

  function startPayment(expectedTotalCents: number): void {
    const basket = useBasketStore.getState();
    const body = {
      tillId,
      customerId: basket.customer?.id,
      expectedTotalCents,
      ...toSaleContent(basket),
    };
    if (!basket.discount && !basket.lines.some((line) => line.discount)) {
      return creation.submit({ body });
    }
    approval.request('sale.discount', (approvalId) =>
      creation.submit({ body, headers: toApprovalHeaders(approvalId) }),
    );
  }

  return {
    startPayment,
    isPending: creation.isPending,
    sheets: (
      <>
        {approval.sheet}
        <CapacityRefusalSheet {...capacity} onOverride={creation.submit} />
      </>
    ),
  };
}
