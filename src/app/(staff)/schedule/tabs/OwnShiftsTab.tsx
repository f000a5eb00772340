import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, DetailLine, EmptyState, Row, ScrollPage, Text, TotalRow } from '@/components';
import { useRefresh } from '@/features/data';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { describeAssignment, getConflictingShiftIds, type TabProps } from '../schedule';
import { countMinutes, formatDuration } from '../shiftTimes';

/** One member's week, which reads better as a list than as a grid of one row. */
export function OwnShiftsTab({ schedule }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  const today = useToday();
  const locationId = useWorkspace().location.id;
  const conflictingIds = getConflictingShiftIds(schedule);
  return (
    <ScrollPage onRefresh={useRefresh()}>
      {schedule.shifts.length === 0 ? (
        <EmptyState
          icon="calendar"
          title={t('schedule.noOwnShiftsTitle')}
          message={t('schedule.noOwnShiftsMessage')}
        />
      ) : (
        <TotalRow
          label={t('schedule.weekTotal')}
          value={formatDuration(schedule.members[0]?.scheduledMin ?? 0)}
        />
      )}
      {schedule.shifts.map((shift) => {
        const hasConflict = conflictingIds.has(shift.id);
        const assignment = describeAssignment(shift, locationId);
        const isPast = shift.businessDate < today;
        return (
          <Card key={shift.id} tone={hasConflict ? 'error' : isPast ? 'neutral' : 'primary'}>
            <Row>
              <Text variant="cardTitle" grow>
                {formatDateHeading(shift.businessDate, 'long')}
              </Text>
              {hasConflict && <Badge label={t('schedule.overlap')} tone="error" />}
              {!hasConflict && shift.businessDate === today && (
                <Badge label={t('common.today')} tone="primary" />
              )}
            </Row>
            <DetailLine
              icon="clock"
              text={joinDetails(formatTimeRange(shift), formatDuration(countMinutes(shift)))}
            />
            {assignment ? <DetailLine icon="map-pin" text={assignment} /> : null}
          </Card>
        );
      })}
    </ScrollPage>
  );
}
