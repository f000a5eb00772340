import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getSlotOptions,
  listReservationsInfiniteOptions,
  type ReservationSummary,
  type SlotResponse,
} from '@/api';
import { Button, DetailSkeleton, EmptyState, Footer, ListHeading, ScrollPage } from '@/components';
import { PagedList, QueryPage, usePagedQuery, useRefresh } from '@/features/data';
import { CheckInSheet, isAdmissible, ReservationCard } from '@/features/reservations';
import { hasEnded } from '@/features/slots';
import { useHasPermission, useRecordLocation, useToday } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { type SlotProps, SlotSummaryCard } from './SlotSummaryCard';

export function useSlotQuery(slotId: string): UseQueryResult<SlotResponse, unknown> {
  return useQuery(getSlotOptions({ path: { slot_id: slotId } }));
}

function SlotReservations({ slot, isPane }: SlotProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const today = useToday();
  const now = useCurrentTime();
  const canCheckIn = useHasPermission('ticket.scan');
  const [checkInId, setCheckInId] = useState<string | null>(null);
  const query = usePagedQuery(
    listReservationsInfiniteOptions({
      query: { locationId: slot.locationId, slotId: slot.id, date: slot.businessDate },
    }),
  );

  const loadedCount = query.data?.pages.flatMap((page) => page.items).length;
  const heading = query.hasNextPage
    ? t('shell.sections.Reservations')
    : t('slots.reservationCount', { count: loadedCount });

  function renderReservation(
    reservation: ReservationSummary,
    previous?: ReservationSummary,
  ): ReactElement {
    const isGroupExpected =
      reservation.isGroup &&
      reservation.status !== 'checked_in' &&
      isAdmissible(reservation, today, now);
    return (
      <>
        {!previous && <ListHeading title={heading} />}
        <ReservationCard
          reservation={reservation}
          onPress={() => navigation.navigate('Reservation', { reservationId: reservation.id })}
          footer={
            canCheckIn &&
            isGroupExpected && (
              <Button
                label={t('reservations.checkIn.wholeGroup')}
                icon="check-circle"
                variant="secondary"
                requiresConnection
                onPress={() => setCheckInId(reservation.id)}
              />
            )
          }
        />
      </>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        header={<SlotSummaryCard slot={slot} isPane={isPane} />}
        renderItem={renderReservation}
        emptyState={
          <EmptyState
            icon="users"
            title={t('slots.noReservations')}
            message={t('slots.noReservationsHint')}
          />
        }
      />
      {checkInId && <CheckInSheet reservationId={checkInId} onClose={() => setCheckInId(null)} />}
    </>
  );
}

/** A slot with its reservations: a screen's content on a phone, and a pane on a tablet. */
export function SlotDetail(props: { slotId: string; isPane?: boolean }): ReactElement {
  const { slotId, isPane = false } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const canBook = useHasPermission('reservation.create');
  const canViewReservations = useHasPermission('reservation.view');
  const refreshQueries = useRefresh();
  // Beside a pane, Today's own "New booking" button is on screen too.
  const bookingKey = isPane ? 'slots.bookThisSlot' : 'booking.title';
  const query = useSlotQuery(slotId);
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(slot) => (
        <>
          {canViewReservations ? (
            <SlotReservations slot={slot} isPane={isPane} />
          ) : (
            <ScrollPage onRefresh={refreshQueries}>
              <SlotSummaryCard slot={slot} isPane={isPane} />
            </ScrollPage>
          )}
          {canBook && !hasEnded(slot, now) && (
            <Footer>
              <Button
                label={t(slot.status === 'open' ? bookingKey : 'slots.closedToBookings')}
                icon={slot.status === 'open' ? 'plus' : 'lock'}
                disabled={slot.status !== 'open'}
                requiresConnection
                grow
                onPress={() =>
                  navigation.navigate('NewBooking', { date: slot.businessDate, slotId })
                }
              />
            </Footer>
          )}
        </>
      )}
    </QueryPage>
  );
}
