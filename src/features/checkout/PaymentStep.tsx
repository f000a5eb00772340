import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentResponse, PaymentTargetResponse, Tender } from '@/api';
import { Column, Notice, Row, Text } from '@/components';
import { colors, radii } from '@/constants/theme';
import { useFormatter } from '@/features/workspace';

import { ChangeRow } from './ChangeRow';
import { isReaderPending } from './isReaderPending';
import { PaymentRows } from './PaymentRows';
import { PendingCharge } from './PendingCharge';
import { TenderForm } from './TenderForm';
import type { TenderMethod } from './types';

type PaymentStepProps = {
  target: PaymentTargetResponse;
  /** The latest payment since the sheet opened. */
  lastPayment: PaymentResponse | undefined;
  isBusy: boolean;
  leaveButton: ReactNode;
  onSubmit(tender: Tender): void;
};

/** The balance, above the next tender or the card payment that is in progress. */
export function PaymentStep({ lastPayment, ...props }: PaymentStepProps): ReactElement {
  const { target, isBusy, leaveButton } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const pendingPayment = target.payments.find(isReaderPending);
  const declinedPayment = lastPayment?.status === 'failed' ? lastPayment : undefined;
  return (
    <>
      <Column gap="xs" style={styles.summary}>
        <PaymentRows
          totalCents={target.totalCents}
          payments={target.payments}
          hidesDates={target.targetType === 'sale'}
        />
        <Row>
          <Text variant="bodyStrong" grow>
            {t('checkout.leftToPay')}
          </Text>
          <Text variant="display" color="priceText" tabular>
            {formatMoney(target.balanceCents)}
          </Text>
        </Row>
      </Column>
      <ChangeRow changeCents={lastPayment?.changeCents ?? 0} />
      {declinedPayment && <Notice variant="error" message={t('checkout.reader.failed')} />}
      {pendingPayment ? (
        <>
          <PendingCharge key={pendingPayment.id} payment={pendingPayment} isBusy={isBusy} />
          {leaveButton}
        </>
      ) : (
        // After a decline, the main button must try the card again rather than record cash.
        <TenderForm
          key={target.balanceCents}
          {...props}
          initialMethod={(declinedPayment?.method as TenderMethod | undefined) ?? 'cash'}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14, borderRadius: radii.card, backgroundColor: colors.primarySurface },
});
