import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components';

import { ConflictBanner } from '../components/ConflictBanner';
import { type GridRow, WeekGrid } from '../components/WeekGrid';
import { getShortName, hasConflicts, type TabProps } from '../schedule';
import { formatDuration } from '../shiftTimes';
import { useShiftTiles } from '../useShiftTiles';

export function StaffTab(props: TabProps): ReactElement {
  const { schedule, onAddShift } = props;
  const { t } = useTranslation();
  const buildTile = useShiftTiles(props);
  const rows = schedule.members.map((member): GridRow => {
    const shifts = schedule.shifts.filter(({ memberId }) => memberId === member.id);
    return {
      id: member.id,
      name: member.displayName,
      shortName: getShortName(schedule, member.displayName),
      caption: formatDuration(member.scheduledMin),
      listTiles: (date) =>
        shifts.filter(({ businessDate }) => businessDate === date).map((shift) => buildTile(shift)),
      onPressEmptyDay:
        onAddShift && member.isAssignable
          ? (date) => onAddShift({ date, memberId: member.id })
          : undefined,
    };
  });
  const banner = hasConflicts(props) ? (
    <ConflictBanner {...props} />
  ) : (
    schedule.shifts.length === 0 && (
      <Notice message={t(onAddShift ? 'schedule.emptyWeekHint' : 'schedule.emptyWeek')} />
    )
  );
  return <WeekGrid startDate={schedule.startDate} rows={rows} banner={banner} />;
}
