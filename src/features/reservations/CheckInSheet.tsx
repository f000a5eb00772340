import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { checkInReservationMutation, type ReservationDetail } from '@/api';
import {
  AmountRow,
  Button,
  Column,
  CounterRow,
  Sheet,
  SheetFooter,
  showToast,
  Skeleton,
  Text,
  ToggleRow,
  TotalRow,
} from '@/components';
import { QueryView, useWrite } from '@/features/data';
import { QuoteError, useChangeQuote } from '@/features/pricing';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { playHapticFeedback } from '@/services/haptics';

import { countParticipants, countUsedTickets, toLineQuantities, toQuantities } from './quantities';
import { getReservationKey, useReservationQuery } from './queries';
import { getCustomerName } from './reservationStatus';

function CheckInForm(props: { reservation: ReservationDetail; onClose(): void }): ReactElement {
  const { reservation, onClose } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const canEdit = useHasPermission('reservation.edit');
  const [version] = useState(reservation.version);
  const [arrivedCounts, setArrivedCounts] = useState(() => toQuantities(reservation.lines));
  const [reducesBooking, setReducesBooking] = useState(false);
  const arrivedCount = countParticipants(arrivedCounts);
  const canReduce = canEdit && arrivedCount > 0 && arrivedCount < reservation.participantCount;
  const reduceBooking = canReduce && reducesBooking;
  const lines = toLineQuantities(arrivedCounts);
  const pricing = useChangeQuote(reservation, reduceBooking ? { lines } : null);
  const { quote } = pricing;
  const balanceCents = quote
    ? quote.totalCents - (reservation.paidCents ?? 0)
    : reservation.balanceCents;
  const checkIn = useWrite(checkInReservationMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
    onReload: onClose,
    onSuccess: (updated) => {
      playHapticFeedback('success');
      showToast('success', t('slots.checkedInCount', { count: countUsedTickets(updated) }));
      onClose();
    },
  });

  return (
    <>
      <Text>{t('reservations.checkIn.prompt', { name: getCustomerName(reservation) })}</Text>
      <Column gap="xs">
        {reservation.lines.map(({ ticketTypeId, label, qty }) => (
          <CounterRow
            key={ticketTypeId}
            label={label}
            hint={t('slots.bookedCount', { count: qty })}
            min={countUsedTickets(reservation, ticketTypeId)}
            max={qty}
            value={arrivedCounts[ticketTypeId] ?? 0}
            onChange={(count) => setArrivedCounts({ ...arrivedCounts, [ticketTypeId]: count })}
          />
        ))}
      </Column>
      {canReduce && (
        <ToggleRow
          label={t('reservations.checkIn.reduce', { count: arrivedCount })}
          hint={t('reservations.checkIn.reduceHint')}
          value={reducesBooking}
          onChange={setReducesBooking}
        />
      )}
      <QuoteError state={pricing} />
      {quote && (
        <AmountRow
          label={t('reservations.quantities.newTotal')}
          value={formatMoney(quote.totalCents)}
        />
      )}
      {balanceCents !== null && balanceCents > 0 && (
        <TotalRow
          variant="due"
          label={t('reservations.balance.dueLabel')}
          value={formatMoney(balanceCents)}
        />
      )}
      <SheetFooter>
        <Button
          label={t('reservations.checkIn.confirm', {
            count: arrivedCount,
            total: reservation.participantCount,
          })}
          icon="check-circle"
          disabled={arrivedCount === 0 || pricing.isAwaited}
          isBusy={checkIn.isPending}
          requiresConnection
          onPress={() =>
            checkIn.submit({
              path: { reservation_id: reservation.id },
              body: { lines, reduceBooking, version },
            })
          }
        />
      </SheetFooter>
    </>
  );
}

/** Checks in a whole party, or as many of each ticket type as came. */
export function CheckInSheet(props: { reservationId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useReservationQuery(props.reservationId);
  return (
    <Sheet title={t('reservations.checkIn.action')} onClose={props.onClose}>
      <QueryView query={query} skeleton={<Skeleton cardCount={2} />}>
        {(reservation) => <CheckInForm reservation={reservation} onClose={props.onClose} />}
      </QueryView>
    </Sheet>
  );
}
