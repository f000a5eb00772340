import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getPaymentTargetOptions } from '@/api';
import { describeError } from '@/api/errors';
import { Button, Notice, Sheet, Skeleton } from '@/components';
import { QueryView } from '@/features/data';
import { useIsOnline } from '@/stores/connectionStore';

import { Checkout, type CheckoutHandle } from './Checkout';
import type { CheckoutOutcome, CheckoutTarget } from './types';

type CheckoutSheetProps = { target: CheckoutTarget; onClose(outcome: CheckoutOutcome): void };

/** Takes the payments of a sale, a reservation or an invoice. */
export function CheckoutSheet({ target, onClose }: CheckoutSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const checkoutRef = useRef<CheckoutHandle>(null);
  const isSale = target.targetType === 'sale';
  const query = useQuery({
    ...getPaymentTargetOptions({
      path: { target_type: target.targetType, target_id: target.targetId },
    }),
    // A balance from an earlier opening must never be shown.
    gcTime: 0,
    notifyOnChangeProps: 'all',
  });

  function requestClose(): void {
    if (checkoutRef.current) checkoutRef.current.requestClose();
    else onClose(isSale ? 'set_aside' : 'unpaid');
  }

  return (
    <Sheet title={t('checkout.title')} canSwipeToClose={!isSale} onClose={requestClose}>
      {query.isRefetchError && isOnline && (
        <>
          <Notice variant="error" message={describeError(query.error)} />
          <Button label={t('common.reload')} variant="secondary" onPress={query.refetch} />
        </>
      )}
      <QueryView query={query} skeleton={<Skeleton cardCount={3} />}>
        {(data) => <Checkout ref={checkoutRef} target={data} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}
