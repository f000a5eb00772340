import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscountSheet } from '@/features/discounts';
import { setBasketDiscount, useBasketStore } from '@/stores/basketStore';

import { computeDiscountableTotal, computeLineTotal, useBasketTotals } from '../pricing';

type BasketDiscountSheetProps = { lineKey: string | null; onClose(): void };

export function BasketDiscountSheet({ lineKey, onClose }: BasketDiscountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { lines, discount } = useBasketStore();
  const { promoShares } = useBasketTotals();
  const discountableLines = lines.filter((line) => line.kind !== 'gift_card');
  const hasGiftCard = discountableLines.length < lines.length;
  return (
    <DiscountSheet
      targets={[
        {
          id: null,
          label: t(hasGiftCard ? 'discounts.basketWithoutGiftCards' : 'discounts.wholeBasket'),
          totalCents: computeDiscountableTotal(lines, promoShares),
          discount,
        },
        ...discountableLines.map((line) => ({
          id: line.key,
          label: `${line.qty} × ${line.label}`,
          totalCents: computeLineTotal(line, promoShares),
          discount: line.discount,
        })),
      ]}
      initialTargetId={lineKey}
      onApply={(targetKey, newDiscount) => {
        setBasketDiscount(targetKey, newDiscount);
        onClose();
      }}
      onClose={onClose}
    />
  );
}
