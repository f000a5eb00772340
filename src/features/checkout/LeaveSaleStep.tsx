import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse } from '@/api';
import { Button, Column, ListRow, OfflineBanner, SheetFooter, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { useIsOnline } from '@/stores/connectionStore';

import { isReaderPending } from './isReaderPending';

type LeaveSaleStepProps = {
  payments: PaymentResponse[];
  isCancelling: boolean;
  onSetAside(): void;
  onCancel(): void;
  onBack(): void;
};

/** Asks what becomes of an open sale that already has a payment. */
export function LeaveSaleStep(props: LeaveSaleStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const isOnline = useIsOnline();
  const hasPendingCharge = props.payments.some(isReaderPending);
  const reversals = props.payments
    .filter(({ status, kind }) => status === 'succeeded' && kind === 'payment')
    .map(({ method, amountCents }) =>
      t(`checkout.leave.reversals.${method}`, { amount: formatMoney(amountCents) }),
    );
  return (
    <>
      <Text>{t('checkout.leave.message')}</Text>
      <OfflineBanner />
      <Column gap="xs">
        <ListRow
          icon="pause-circle"
          title={t('checkout.leave.setAside')}
          subtitle={t('checkout.leave.setAsideHint')}
          disabled={props.isCancelling}
          onPress={props.onSetAside}
        />
        <ListRow
          icon="x-circle"
          title={t('checkout.leave.cancel')}
          subtitle={hasPendingCharge ? t('checkout.leave.cancelBlocked') : reversals.join('\n')}
          isDestructive
          disabled={hasPendingCharge || props.isCancelling || !isOnline}
          onPress={props.onCancel}
        />
      </Column>
      <SheetFooter>
        <Button label={t('checkout.leave.back')} variant="secondary" onPress={props.onBack} />
      </SheetFooter>
    </>
  );
}
