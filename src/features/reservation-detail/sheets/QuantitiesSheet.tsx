import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse, ReservationDetail } from '@/api';
import {
  Button,
  Notice,
  Sheet,
  SheetFooter,
  Skeleton,
  TotalRow,
  useSheetDiscardGuard,
} from '@/components';
import { QueryView } from '@/features/data';
import { QuoteError, useChangeQuote } from '@/features/pricing';
import {
  countParticipants,
  countUsedTickets,
  ParticipantCounters,
  type Rate,
  toLineQuantities,
  toQuantities,
} from '@/features/reservations';
import { useActivitiesQuery } from '@/features/slots';
import { useFormatter } from '@/features/workspace';

import type { SheetProps } from '../types';
import { useReservationEdit } from '../useReservationEdit';

function listRates(reservation: ReservationDetail, activities: ActivityResponse[]): Rate[] {
  const activity = activities.find(({ id }) => id === reservation.slot.activityId);
  return (activity?.ticketTypes ?? []).flatMap((ticketType) => {
    const line = reservation.lines.find(({ ticketTypeId }) => ticketTypeId === ticketType.id);
    if (!line && ticketType.archived) return [];
    return {
      ticketTypeId: ticketType.id,
      label: line?.label ?? ticketType.label,
      minQty: countUsedTickets(reservation, ticketType.id),
    };
  });
}

function QuantitiesForm({ rates, ...props }: SheetProps & { rates: Rate[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [initialQuantities] = useState(() => toQuantities(props.reservation.lines));
  const [quantities, setQuantities] = useState(initialQuantities);
  const { saveChanges, isPending, refusalSheet } = useReservationEdit(
    props,
    t('reservations.quantities.done'),
  );
  const isEmpty = countParticipants(quantities) === 0;
  const isChanged = Object.entries(quantities).some(
    ([id, qty]) => qty !== (initialQuantities[id] ?? 0),
  );
  const pricing = useChangeQuote(props.reservation, {
    lines: rates.map(({ ticketTypeId }) => ({ ticketTypeId, qty: quantities[ticketTypeId] ?? 0 })),
  });
  const { quote, currentQuote } = pricing;
  useSheetDiscardGuard(isChanged);
  return (
    <>
      <ParticipantCounters
        rates={rates}
        quote={quote}
        quantities={quantities}
        onChange={setQuantities}
      />
      <QuoteError state={pricing} />
      {isEmpty && <Notice variant="warning" message={t('reservations.quantities.empty')} />}
      {!isEmpty && quote && (
        <TotalRow
          label={t('reservations.quantities.newTotal')}
          value={formatMoney(quote.totalCents)}
        />
      )}
      <SheetFooter>
        <Button
          label={t('common.save')}
          disabled={isEmpty || !isChanged || pricing.isAwaited}
          isBusy={isPending}
          requiresConnection
          onPress={() =>
            saveChanges({
              lines: toLineQuantities(quantities),
              expectedTotalCents: currentQuote?.totalCents,
            })
          }
        />
      </SheetFooter>
      {refusalSheet}
    </>
  );
}

export function QuantitiesSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('booking.steps.participants')} onClose={props.onClose}>
      <QueryView query={useActivitiesQuery()} skeleton={<Skeleton cardCount={2} />}>
        {(activities) => (
          <QuantitiesForm {...props} rates={listRates(props.reservation, activities)} />
        )}
      </QueryView>
    </Sheet>
  );
}
