import type { ReactElement } from 'react';

import { sdk } from '@/api';
import { PromoCodeSheet } from '@/features/promo-codes';
import { useWorkspace } from '@/features/workspace';
import { useBasketStore } from '@/stores/basketStore';

import { toSaleContent } from '../pricing';

export function BasketPromoCodeSheet({ onClose }: { onClose(): void }): ReactElement {
  const locationId = useWorkspace().location.id;
  return (
    <PromoCodeSheet
      checkCode={(promoCode) => {
        const body = { locationId, ...toSaleContent({ ...useBasketStore.getState(), promoCode }) };
        return sdk.previewSale({ body, throwOnError: true });
      }}
      onApply={(promoCode) => useBasketStore.setState({ promoCode })}
      onClose={onClose}
    />
  );
}
