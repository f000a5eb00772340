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
import {
  computeRatesTotal,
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

/** A booked ticket type keeps its booked price; the others show today's. */
function listRates(reservation: ReservationDetail, activities: ActivityResponse[]): Rate[] {
  const activity = activities.find(({ id }) => id === reservation.slot.activityId);
  return (activity?.ticketTypes ?? []).flatMap((ticketType) => {
    const line = reservation.lines.find(({ ticketTypeId }) => ticketTypeId === ticketType.id);
    if (!line && ticketType.archived) return [];
    return {
      ticketTypeId: ticketType.id,
      label: line?.label ?? ticketType.label,
      unitCents: line?.unitCents ?? ticketType.priceCents,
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
  useSheetDiscardGuard(isChanged);
  return (
    <>
      <ParticipantCounters rates={rates} quantities={quantities} onChange={setQuantities} />
      {isEmpty ? (
        <Notice variant="warning" message={t('reservations.quantities.empty')} />
      ) : (
        <TotalRow
          label={t('reservations.quantities.newTotal')}
          value={formatMoney(computeRatesTotal(rates, quantities))}
        />
      )}
      <SheetFooter>
        <Button
          label={t('common.save')}
          disabled={isEmpty || !isChanged}
          isBusy={isPending}
          requiresConnection
          onPress={() => saveChanges({ lines: toLineQuantities(quantities) })}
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
