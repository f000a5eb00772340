import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScheduledShift, ShiftConflict } from '@/api';
import { Column, Icon, ListRow, Notice, Sheet, Text, Touchable } from '@/components';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import {
  type BookingConflict,
  describeAssignment,
  getShortName,
  listBookingConflicts,
  type TabProps,
} from '../schedule';
import { SlotUseRow } from './SlotUseRow';

export function ConflictBanner(props: TabProps): ReactElement {
  const { schedule, onOpenShift } = props;
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatter();
  const locationId = useWorkspace().location.id;
  const [isOpen, setIsOpen] = useState(false);
  const { conflicts } = schedule;
  const bookingConflicts = listBookingConflicts(props);
  const messages = [
    ...bookingConflicts.map(describeBookingConflict),
    ...conflicts.map(describeConflict),
  ];

  function describeBookingConflict({ resource, businessDate }: BookingConflict): string {
    const date = formatDate(businessDate, 'longWeekday');
    return t('resources.day.overbooked', { name: resource.name, date });
  }

  function describeConflict({ kind, shifts }: ShiftConflict): string {
    // The overlap begins with the second shift.
    const shift = shifts[1] as ScheduledShift;
    return t(`schedule.conflict.${kind}`, {
      name: kind === 'member' ? getShortName(schedule, shift.memberName) : shift.resourceName,
      date: formatDate(shift.businessDate, 'longWeekday'),
    });
  }

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.banner}>
        <Icon name="alert-triangle" size={18} color="errorText" />
        <Text variant="metadataStrong" color="errorText" grow>
          {messages.length === 1
            ? messages[0]
            : t('schedule.conflict.several', { conflictCount: messages.length })}
        </Text>
        <Icon name="chevron-right" size={18} color="errorText" />
      </Touchable>
      {isOpen && (
        <Sheet title={t('schedule.conflict.title')} onClose={() => setIsOpen(false)}>
          {bookingConflicts.map((conflict) => (
            <Column key={`${conflict.resource.id}:${conflict.startsAt}`} gap="none">
              <Notice variant="error" message={describeBookingConflict(conflict)} />
              {conflict.uses.map((slotUse) => (
                <SlotUseRow
                  key={slotUse.slotId}
                  resource={conflict.resource}
                  slotUse={slotUse}
                  onLeave={() => setIsOpen(false)}
                />
              ))}
            </Column>
          ))}
          {conflicts.map((conflict) => (
            <Column key={`${conflict.kind}:${conflict.shifts[0]?.id}`} gap="none">
              <Notice variant="error" message={describeConflict(conflict)} />
              {conflict.shifts.map((shift) => (
                <ListRow
                  key={shift.id}
                  title={joinDetails(formatTimeRange(shift), shift.memberName)}
                  subtitle={describeAssignment(shift, locationId)}
                  onPress={() => {
                    setIsOpen(false);
                    onOpenShift(shift);
                  }}
                />
              ))}
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.errorContainer,
  },
});
