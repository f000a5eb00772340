import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listReservationsInfiniteOptions, type ReservationSummary } from '@/api';
import { Button, Column, ListRow, Message, Sheet, Skeleton } from '@/components';
import { QueryView, usePagedQuery } from '@/features/data';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { type EditedReservation, toEditedReservation } from '../values';

type ReservationSheetProps = {
  customerId: string;
  excludedIds: string[];
  onSelect(reservation: EditedReservation): void;
  onClose(): void;
};

export function ReservationSheet(props: ReservationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatter();
  const locationId = useWorkspace().location.id;
  const query = usePagedQuery(
    listReservationsInfiniteOptions({ query: { locationId, customerId: props.customerId } }),
  );

  function isOffered({ id, status, totalCents }: ReservationSummary): boolean {
    return !props.excludedIds.includes(id) && (status !== 'cancelled' || Boolean(totalCents));
  }

  function renderReservations(reservations: ReservationSummary[]): ReactElement {
    if (reservations.length === 0) {
      return (
        <Message
          icon="bookmark"
          title={t('documentEditor.noReservationTitle')}
          message={t('documentEditor.noReservationMessage')}
        />
      );
    }
    return (
      <Column gap="none">
        {reservations.map((reservation) => (
          <ListRow
            key={reservation.id}
            title={joinDetails(reservation.slot.activityName, reservation.ref)}
            subtitle={joinDetails(
              formatDateTime(reservation.slot.startsAt),
              t('reservations.people', { count: reservation.participantCount }),
              reservation.totalCents !== null && formatMoney(reservation.totalCents),
            )}
            onPress={() => props.onSelect(toEditedReservation(reservation))}
          />
        ))}
      </Column>
    );
  }

  return (
    <Sheet title={t('documentEditor.addReservation')} onClose={props.onClose}>
      <QueryView query={query} skeleton={<Skeleton cardCount={2} lineCount={1} />}>
        {({ pages }) => (
          <>
            {renderReservations(pages.flatMap(({ items }) => items).filter(isOffered))}
            {query.hasNextPage && (
              <Button
                label={t('documentEditor.showMore')}
                variant="secondary"
                isBusy={query.isFetchingNextPage}
                onPress={() => void query.fetchNextPage()}
              />
            )}
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
