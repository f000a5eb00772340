import { useTranslation } from 'react-i18next';

import type { ScheduledShift } from '@/api';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { useBreakpoint } from '@/lib/useBreakpoint';

import type { Tile } from './components/GridTile';
import {
  describeAssignment,
  getConflictingShiftIds,
  listAssignments,
  type TabProps,
} from './schedule';
import { formatShortInterval } from './shiftTimes';

/** Returns a function that builds a shift's tile. `subtitle` defaults to the assignment. */
export function useShiftTiles(props: TabProps): (shift: ScheduledShift, subtitle?: string) => Tile {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { location } = useWorkspace();
  const { isTablet } = useBreakpoint();
  const conflictingIds = getConflictingShiftIds(props.schedule);
  return (shift, subtitle) => {
    const hasConflict = conflictingIds.has(shift.id);
    const title = formatShortInterval(shift, location.timezone);
    const assignment = describeAssignment(shift, location.id);
    const assignmentLines = listAssignments(shift, location.id).slice(0, isTablet ? 2 : 1);
    return {
      id: shift.id,
      title,
      subtitle: hasConflict ? t('schedule.overlap') : (subtitle ?? assignmentLines.join('\n')),
      accessibilityLabel: joinDetails(
        shift.memberName,
        formatDate(shift.businessDate, 'long'),
        title,
        assignment,
        hasConflict && t('schedule.overlap'),
      ),
      variant: hasConflict ? 'conflict' : shift.locationId === location.id ? 'normal' : 'muted',
      onPress: () => props.onOpenShift(shift),
    };
  };
}
