import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotResponse } from '@/api';
import { Column, Message, Row, Skeleton, Text, Touchable } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { QueryView } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { useSlotsQuery } from './queries';
import { getAvailabilityStatus, hasEnded } from './slotStatus';

type SlotPickerProps = {
  date: LocalDate;
  /** Limits the choice to one activity. */
  activityId?: string;
  excludedSlotId?: string;
  /** The reservation to move, whose own places and resources count as available. */
  reservationId?: string;
  selectedSlotId?: string;
  onSelect(slot: SlotResponse): void;
  /** Offers the next day when `date` has no slot left. */
  onChangeDate?(date: LocalDate): void;
};

function SlotTile(props: {
  slot: SlotResponse;
  isSelected: boolean;
  onPress(): void;
}): ReactElement {
  const { slot, isSelected, onPress } = props;
  const time = useFormatter().formatTime(slot.startsAt);
  const status = getAvailabilityStatus(slot);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${slot.activityName}, ${time}, ${status.label}`}
      disabled={slot.status !== 'open'}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Text variant="cardTitle" color={isSelected ? 'onColor' : undefined} tabular>
        {time}
      </Text>
      <Text variant="badge" color={isSelected ? 'onColor' : status.tone}>
        {status.label}
      </Text>
    </Touchable>
  );
}

/** The slots of a day that have not ended, grouped by activity. */
export function SlotPicker({
  date,
  activityId,
  excludedSlotId,
  reservationId,
  selectedSlotId,
  onSelect,
  onChangeDate,
}: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();

  function renderSlots(daySlots: SlotResponse[]): ReactElement {
    const slots = daySlots
      .filter((slot) => slot.id !== excludedSlotId && !hasEnded(slot, now))
      .filter((slot) => !activityId || slot.activityId === activityId);
    if (slots.length === 0) {
      return (
        <Message
          icon="calendar"
          title={t('slots.noneBookable')}
          message={t('slots.tryAnotherDay')}
          action={
            onChangeDate && {
              label: t('today.nextDay'),
              variant: 'secondary',
              onPress: () => onChangeDate(shiftDate(date, 1)),
            }
          }
        />
      );
    }
    const namesById = new Map(slots.map((slot) => [slot.activityId, slot.activityName]));
    return (
      <Column gap="lg">
        {[...namesById].map(([id, name]) => (
          <Column key={id} gap="sm" role="radiogroup" aria-label={name}>
            <Text variant="bodyStrong">{name}</Text>
            <Row style={styles.tiles}>
              {slots
                .filter((slot) => slot.activityId === id)
                .map((slot) => (
                  <SlotTile
                    key={slot.id}
                    slot={slot}
                    isSelected={slot.id === selectedSlotId}
                    onPress={() => onSelect(slot)}
                  />
                ))}
            </Row>
          </Column>
        ))}
      </Column>
    );
  }

  return (
    <QueryView query={useSlotsQuery(date, reservationId)} skeleton={<Skeleton cardCount={2} />}>
      {renderSlots}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  tile: {
    minWidth: 78,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.inputFill,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
});
