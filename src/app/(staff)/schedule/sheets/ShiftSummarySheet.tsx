import type { ReactElement } from 'react';

import type { ScheduledShift } from '@/api';
import { DetailLine, Sheet } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { countMinutes, formatDuration } from '../shiftTimes';

/** A shift that cannot be edited from here. */
export function ShiftSummarySheet(props: { shift: ScheduledShift; onClose(): void }): ReactElement {
  const { shift } = props;
  const { formatDateHeading, formatTimeRange } = useFormatter();
  return (
    <Sheet title={shift.memberName} onClose={props.onClose}>
      <DetailLine icon="calendar" text={formatDateHeading(shift.businessDate, 'long')} />
      <DetailLine
        icon="clock"
        text={joinDetails(formatTimeRange(shift), formatDuration(countMinutes(shift)))}
      />
      <DetailLine icon="map-pin" text={shift.locationName} />
      {shift.activityName ? <DetailLine icon="flag" text={shift.activityName} /> : null}
      {shift.resourceName ? <DetailLine icon="box" text={shift.resourceName} /> : null}
      {shift.note ? <DetailLine icon="file-text" text={shift.note} /> : null}
    </Sheet>
  );
}
