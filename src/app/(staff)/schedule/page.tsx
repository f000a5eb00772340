import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResourceResponse, ScheduledShift, WeekSchedule } from '@/api';
import { Button, Footer, PageHeader, SegmentedControl, Skeleton } from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { ResourceSheet } from '@/features/resources';
import { SectionScreen } from '@/features/shell';
import { useHasPermission, useToday, useWorkspace } from '@/features/workspace';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { useIsOnline } from '@/stores/connectionStore';

import { Toolbar } from './components/Toolbar';
import { WeekSwitcher } from './components/WeekSwitcher';
import {
  type ShiftDefaults,
  type TabProps,
  useResourceDaysQuery,
  useScheduleQuery,
} from './schedule';
import { CopyWeekSheet } from './sheets/CopyWeekSheet';
import { ShiftSheet } from './sheets/ShiftSheet';
import { ShiftSummarySheet } from './sheets/ShiftSummarySheet';
import { getWeekStart } from './shiftTimes';
import { ActivitiesTab } from './tabs/ActivitiesTab';
import { OwnShiftsTab } from './tabs/OwnShiftsTab';
import { ResourcesTab } from './tabs/ResourcesTab';
import { StaffTab } from './tabs/StaffTab';

type Tab = 'staff' | 'resources' | 'own' | 'activities';

type OpenSheet =
  | { name: 'shift'; shift?: ScheduledShift; defaults: ShiftDefaults }
  | { name: 'summary'; shift: ScheduledShift }
  | { name: 'resource'; resource?: ResourceResponse }
  | { name: 'copy' };

export function SchedulePage(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isOnline = useIsOnline();
  const { isTablet } = useBreakpoint();
  const locationId = useWorkspace().location.id;
  const canManage = useHasPermission('schedule.manage');
  const seesTeam = useHasPermission('schedule.view') || canManage;
  const tabs: [Tab, ...Tab[]] = seesTeam ? ['staff', 'resources'] : ['own'];
  const seesSlots = useHasPermission('slot.view');
  if (seesSlots) tabs.push('activities');
  const [selectedTab, setSelectedTab] = useState<Tab>();
  const tab = tabs.find((name) => name === selectedTab) ?? tabs[0];
  const [startDate, setStartDate] = useState(getWeekStart(today));
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const query = useScheduleQuery(startDate);
  const daysQuery = useResourceDaysQuery(startDate, seesTeam && seesSlots);
  // Without the bookings' use, the week would wrongly look free of conflicts.
  const weekQuery = {
    data: daysQuery.isEnabled && !daysQuery.data ? undefined : query.data,
    error: query.error ?? daysQuery.error,
    refetch: useRefresh(),
  };

  const closeSheet = (): void => setSheet(null);
  const addShift = (defaults: ShiftDefaults): void => setSheet({ name: 'shift', defaults });
  const editResource = (resource?: ResourceResponse): void =>
    setSheet({ name: 'resource', resource });

  function openShift(shift: ScheduledShift): void {
    if (!canManage || shift.locationId !== locationId) setSheet({ name: 'summary', shift });
    else setSheet({ name: 'shift', shift, defaults: { date: shift.businessDate } });
  }

  function renderShifts(schedule: WeekSchedule): ReactElement {
    const onAddShift = canManage && isOnline ? addShift : undefined;
    const resourceDays = daysQuery.data ?? [];
    const props: TabProps = { schedule, resourceDays, onOpenShift: openShift, onAddShift };
    if (tab === 'own') return <OwnShiftsTab {...props} />;
    if (tab === 'staff') return <StaffTab {...props} />;
    return <ResourcesTab {...props} onEditResource={canManage ? editResource : undefined} />;
  }

  const tabControl = tabs.length > 1 && (
    <SegmentedControl
      options={tabs.map((value) => ({ value, label: t(`schedule.tabs.${value}`) }))}
      value={tab}
      onChange={setSelectedTab}
    />
  );
  const weekSwitcher = <WeekSwitcher startDate={startDate} onChange={setStartDate} />;
  const actions = (
    <>
      {(isTablet || tab === 'staff') && (
        <Button
          label={t('schedule.copy.action')}
          variant="secondary"
          disabled={!query.data}
          requiresConnection
          onPress={() => setSheet({ name: 'copy' })}
        />
      )}
      <Button
        label={t('schedule.shift.add')}
        icon="plus"
        disabled={!query.data}
        requiresConnection
        grow
        onPress={() => addShift({ date: getWeekStart(today) === startDate ? today : startDate })}
      />
    </>
  );

  return (
    <SectionScreen title={t('shell.sections.Schedule')}>
      {isTablet && seesTeam ? (
        <Toolbar tabs={tabControl} weekSwitcher={weekSwitcher} actions={canManage && actions} />
      ) : (
        <PageHeader>
          {tabControl}
          {weekSwitcher}
        </PageHeader>
      )}
      {tab === 'activities' ? (
        <ActivitiesTab key={startDate} startDate={startDate} />
      ) : (
        <QueryPage
          key={startDate}
          query={weekQuery}
          skeleton={<Skeleton cardCount={1} lineCount={12} />}
        >
          {renderShifts}
        </QueryPage>
      )}
      {canManage && !isTablet && tab !== 'activities' && <Footer>{actions}</Footer>}
      {sheet?.name === 'shift' && query.data && (
        <ShiftSheet {...sheet} schedule={query.data} onClose={closeSheet} />
      )}
      {sheet?.name === 'summary' && <ShiftSummarySheet {...sheet} onClose={closeSheet} />}
      {sheet?.name === 'resource' && <ResourceSheet {...sheet} onClose={closeSheet} />}
      {sheet?.name === 'copy' && <CopyWeekSheet startDate={startDate} onClose={closeSheet} />}
    </SectionScreen>
  );
}
