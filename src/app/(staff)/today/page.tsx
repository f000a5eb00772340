import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardList, FloatingButton, SplitView, TextButton } from '@/components';
import { QueryPlaceholder, useRefresh } from '@/features/data';
import { RefundReminder } from '@/features/payment-link';
import { PaneSkeleton, SectionScreen } from '@/features/shell';
import { SlotDetail } from '@/features/slot-detail';
import {
  ActivityFilter,
  DayStrip,
  filterByActivity,
  hasEnded,
  hasStarted,
  useActivitiesQuery,
  useSlotsQuery,
} from '@/features/slots';
import { useHasPermission, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';
import type { PageProps } from '@/lib/navigation';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { DaySkeleton } from './components/DaySkeleton';
import { DayTotals } from './components/DayTotals';
import { EmptyDay, NoActivities } from './components/EmptyDay';
import { PlanningButton } from './components/PlanningButton';
import { NowMarker, TimelineRow } from './components/Timeline';

/** With more ended slots than this, they are collapsed so that the current ones are in view. */
const MAX_VISIBLE_ENDED_COUNT = 2;

export function TodayPage({ navigation }: PageProps<'Today'>): ReactElement {
  const { t } = useTranslation();
  const { isTablet } = useBreakpoint();
  const now = useCurrentTime();
  const today = useToday();
  // Null follows the current day across midnight.
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const [activityId, setActivityId] = useState<string | null>(null);
  const [chosenSlotId, setChosenSlotId] = useState<string | null>(null);
  const [showsEnded, setShowsEnded] = useState(false);
  const date = chosenDate ?? today;
  const slotsQuery = useSlotsQuery(date);
  const hasActivities = useActivitiesQuery().data?.length !== 0;
  const canBook = useHasPermission('reservation.create') && hasActivities;
  // Someone who cannot book works at the entrance, so scanning is their main action.
  const offersScan = useHasPermission('ticket.scan') && hasActivities && !canBook;

  const slots = filterByActivity(slotsQuery.data ?? [], activityId);
  const currentSlots = slots.filter((slot) => !hasEnded(slot, now));
  const endedCount = slots.length - currentSlots.length;
  const collapsesEnded =
    !showsEnded && currentSlots.length > 0 && endedCount > MAX_VISIBLE_ENDED_COUNT;
  const nextSlot = slots.find((slot) => !hasStarted(slot, now));
  const paneSlot = slots.find(({ id }) => id === chosenSlotId) ?? currentSlots[0] ?? slots[0];
  const detailPane = paneSlot ? (
    <SlotDetail key={paneSlot.id} slotId={paneSlot.id} isPane />
  ) : (
    slotsQuery.isLoading && <PaneSkeleton />
  );

  function renderFooter(): ReactElement | false {
    if (!slotsQuery.data) return <QueryPlaceholder query={slotsQuery} skeleton={<DaySkeleton />} />;
    if (!hasActivities) return <NoActivities />;
    if (slots.length === 0) return <EmptyDay date={date} onChangeDate={setChosenDate} />;
    return date === today && !nextSlot && <NowMarker now={now} />;
  }

  return (
    <SectionScreen
      title={t('shell.sections.Today')}
      actions={hasActivities && <PlanningButton date={date < today ? today : date} />}
    >
      <SplitView detail={isTablet && detailPane}>
        <CardList
          items={collapsesEnded ? currentSlots : slots}
          header={
            <>
              <Card>
                <DayStrip
                  date={date}
                  onChange={(day) => setChosenDate(day === today ? null : day)}
                />
              </Card>
              <RefundReminder />
              {slots.length > 0 && <DayTotals slots={slots} />}
              <ActivityFilter
                slots={slotsQuery.data ?? []}
                activityId={activityId}
                onChange={setActivityId}
              />
              {collapsesEnded && (
                <TextButton
                  label={t('today.showEnded', { count: endedCount })}
                  color="headerForeground"
                  onPress={() => setShowsEnded(true)}
                />
              )}
            </>
          }
          renderItem={(slot) => (
            <>
              {date === today && slot === nextSlot && <NowMarker now={now} />}
              <TimelineRow
                slot={slot}
                now={now}
                isSelected={isTablet && slot === paneSlot}
                onPress={() =>
                  isTablet
                    ? setChosenSlotId(slot.id)
                    : navigation.navigate('Slot', { slotId: slot.id })
                }
              />
            </>
          )}
          footer={renderFooter()}
          hasFloatingButton={canBook || offersScan}
          onRefresh={useRefresh()}
        />
        {canBook && (
          <FloatingButton
            label={t('booking.title')}
            icon="plus"
            requiresConnection
            onPress={() => navigation.navigate('NewBooking', { date: date < today ? today : date })}
          />
        )}
        {offersScan && (
          <FloatingButton
            label={t('today.scanTickets')}
            icon="maximize"
            onPress={() => navigation.navigate('CheckIn')}
          />
        )}
      </SplitView>
    </SectionScreen>
  );
}
