import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PaymentResponse, ReservationDetail } from '@/api';
import { Button, Column, Message, Row, Sheet, Skeleton, Text, TotalRow } from '@/components';
import { colors, radii } from '@/constants/theme';
import { QueryView } from '@/features/data';
import { useReservationQuery } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { playHapticFeedback } from '@/services/haptics';

import { PaymentRows } from './PaymentRows';
import { TenderForm } from './TenderForm';

function Checkout({
  reservation,
  onClose,
}: {
  reservation: ReservationDetail;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [initialPaymentCount] = useState(reservation.payments.length);
  const [confirmedPayment, setConfirmedPayment] = useState<PaymentResponse | null>(null);

  // A payment counts from its response or from the refetched reservation, whichever comes first.
  const isAwaitingRefetch =
    confirmedPayment && !reservation.payments.some(({ id }) => id === confirmedPayment.id);
  const payments = isAwaitingRefetch
    ? [...reservation.payments, confirmedPayment]
    : reservation.payments;
  const balanceCents =
    (reservation.balanceCents ?? 0) - (isAwaitingRefetch ? confirmedPayment.amountCents : 0);
  const changeCents = payments.slice(initialPaymentCount).at(-1)?.changeCents ?? 0;
  const changeRow = changeCents > 0 && (
    <TotalRow variant="settled" label={t('checkout.change')} value={formatMoney(changeCents)} />
  );

  if (balanceCents <= 0) {
    return (
      <>
        <Message
          icon="check"
          variant="success"
          title={t('checkout.paidInFull')}
          message={t('checkout.received', { amount: formatMoney(reservation.totalCents ?? 0) })}
        />
        {changeRow}
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Column gap="xs" style={styles.summary}>
        <PaymentRows totalCents={reservation.totalCents ?? 0} payments={payments} />
        <Row>
          <Text variant="bodyStrong" grow>
            {t('checkout.leftToPay')}
          </Text>
          <Text variant="display" color="priceText" tabular>
            {formatMoney(balanceCents)}
          </Text>
        </Row>
      </Column>
      {changeRow}
      {/* A new balance is a new intent: the form restarts, with a new idempotency key. */}
      <TenderForm
        key={balanceCents}
        target={{ targetType: 'reservation', targetId: reservation.id }}
        balanceCents={balanceCents}
        onPaid={(payment) => {
          playHapticFeedback('success');
          setConfirmedPayment(payment);
        }}
      />
    </>
  );
}

export function CheckoutSheet(props: { reservationId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useReservationQuery(props.reservationId);
  return (
    <Sheet title={t('checkout.title')} onClose={props.onClose}>
      <QueryView query={query} skeleton={<Skeleton cardCount={3} />}>
        {(reservation) => <Checkout reservation={reservation} onClose={props.onClose} />}
      </QueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { padding: 14, borderRadius: radii.card, backgroundColor: colors.primarySurface },
});
