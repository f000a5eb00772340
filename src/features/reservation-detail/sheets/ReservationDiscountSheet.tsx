import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Discount, discountReservationMutation, type ReservationLine } from '@/api';
import { showToast } from '@/components';
import { useWrite } from '@/features/data';
import { DiscountSheet, type DiscountTarget } from '@/features/discounts';
import { getReservationKey } from '@/features/reservations';
import { toApprovalHeaders, useApproval } from '@/features/till';
import { getManualDiscount } from '@/lib/discounts';

import type { SheetProps } from '../types';

/** A new discount replaces the manual one, so it applies to the amount after a promo code only. */
function sumLines(lines: ReservationLine[]): Pick<DiscountTarget, 'totalCents' | 'discount'> {
  const amountCents = lines.reduce((total, line) => total + getManualDiscount(line), 0);
  const reason = lines.find((line) => line.discountReason)?.discountReason ?? '';
  return {
    totalCents: lines.reduce((total, line) => total + (line.totalCents ?? 0), amountCents),
    discount: amountCents > 0 ? { amountCents, reason } : null,
  };
}

export function ReservationDiscountSheet({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [{ id, version, lines }] = useState(reservation);
  const approval = useApproval();
  const write = useWrite(discountReservationMutation(), {
    updatedQueryKey: getReservationKey(id),
    onReload: onClose,
    onSuccess: () => {
      showToast('success', t('common.saved'));
      onClose();
    },
  });

  function applyDiscount(lineId: string | null, discount: Discount | null): void {
    approval.request('sale.discount', (approvalId) =>
      write.submit({
        path: { reservation_id: id },
        body: { version, lineId, discount },
        headers: toApprovalHeaders(approvalId),
      }),
    );
  }

  return (
    <DiscountSheet
      targets={[
        { id: null, label: t('discounts.wholeReservation'), ...sumLines(lines) },
        ...lines.map((line) => ({
          id: line.id,
          label: `${line.qty} × ${line.label}`,
          ...sumLines([line]),
        })),
      ]}
      isBusy={write.isPending}
      onApply={applyDiscount}
      onClose={onClose}
    >
      {approval.sheet}
    </DiscountSheet>
  );
}
