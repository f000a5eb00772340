import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listReservationsInfiniteOptions } from '@/api';
import {
  EmptyState,
  IconButton,
  NoMatchState,
  PageHeader,
  SearchField,
  SplitView,
} from '@/components';
import { DayHeading, PagedList, usePagedQuery } from '@/features/data';
import { hasFilters } from '@/features/filters';
import { ReservationDetail } from '@/features/reservation-detail';
import { ReservationCard } from '@/features/reservations';
import { PaneSkeleton, SectionScreen, usePaneSelection } from '@/features/shell';
import { useHasPermission, useToday, useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useDebouncedValue } from '@/lib/useDebouncedValue';

import {
  ReservationFilterChips,
  type ReservationFilters,
} from './components/ReservationFilterChips';

export function ReservationsPage({ navigation }: PageProps<'Reservations'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const today = useToday();
  const locationId = useWorkspace().location.id;
  const canBook = useHasPermission('reservation.create');
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ReservationFilters>({});
  const search = useDebouncedValue(searchText.trim());
  const query = usePagedQuery(
    listReservationsInfiniteOptions({ query: { locationId, search, ...filters } }),
  );
  const [selectedId, selectId] = usePaneSelection(query, JSON.stringify({ search, ...filters }));

  function clearFilters(): void {
    setSearchText('');
    setFilters({});
  }

  const emptyState =
    search || hasFilters(filters) ? (
      <NoMatchState message={t('reservations.noMatchMessage')} onClear={clearFilters} />
    ) : (
      <EmptyState
        icon="bookmark"
        title={t('reservations.emptyTitle')}
        message={t('reservations.emptyMessage')}
        action={
          canBook && {
            label: t('booking.title'),
            icon: 'plus',
            requiresConnection: true,
            onPress: () => navigation.navigate('NewBooking'),
          }
        }
      />
    );
  const detailPane = selectedId ? (
    <ReservationDetail reservationId={selectedId} />
  ) : (
    query.isLoading && <PaneSkeleton />
  );
  const bookingButton = canBook && (
    <IconButton
      icon="plus"
      label={t('booking.title')}
      color="headerForeground"
      requiresConnection
      onPress={() => navigation.navigate('NewBooking')}
    />
  );

  return (
    <SectionScreen title={t('shell.sections.Reservations')} actions={bookingButton}>
      <SplitView detail={isTablet && detailPane}>
        <PageHeader>
          <SearchField
            placeholder={t('reservations.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <ReservationFilterChips filters={filters} onChange={setFilters} />
        </PageHeader>
        <PagedList
          query={query}
          emptyState={emptyState}
          renderItem={(reservation, previous) => (
            <>
              {reservation.slot.businessDate !== previous?.slot.businessDate && (
                <DayHeading date={reservation.slot.businessDate} today={today} />
              )}
              <ReservationCard
                reservation={reservation}
                showsSlot
                isSelected={isTablet && reservation.id === selectedId}
                onPress={() =>
                  isTablet
                    ? selectId(reservation.id)
                    : navigation.navigate('Reservation', { reservationId: reservation.id })
                }
              />
            </>
          )}
        />
      </SplitView>
    </SectionScreen>
  );
}
