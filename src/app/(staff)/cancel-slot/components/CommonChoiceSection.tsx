import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SlotResponse } from '@/api';
import { ChoiceTile, Notice, PickerField, Row, Section, Text, ToggleRow } from '@/components';
import { useFormatter } from '@/features/workspace';

import { ACTION_ICONS } from '../appearance';
import { type Choices, groupMoves, type PlannedBooking, sumBookingField } from '../choices';
import { DestinationSheet } from './DestinationSheet';

const COMMON_ACTIONS = ['move', 'refund', 'gift_card'] as const;

type CommonChoiceSectionProps = {
  slot: SlotResponse;
  bookings: PlannedBooking[];
  choices: Choices;
  onChange(choices: Choices): void;
};

/** Only a warning: resources that the cancellation frees may make room, so the server decides. */
function CapacityWarnings({ bookings }: { bookings: PlannedBooking[] }): ReactElement[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return groupMoves(bookings).flatMap(({ destination, bookings: movedBookings }) => {
    const participantCount = sumBookingField(movedBookings, 'participantCount');
    if (participantCount <= destination.availableCount) return [];
    const message = t('slotCancellation.tooFewPlaces', {
      time: formatDateTime(destination.startsAt),
      count: destination.availableCount,
      participantCount,
    });
    return <Notice key={destination.id} variant="warning" message={message} />;
  });
}

export function CommonChoiceSection(props: CommonChoiceSectionProps): ReactElement {
  const { slot, bookings, choices, onChange } = props;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [isPicking, setIsPicking] = useState(false);
  const { action, destination } = choices.common;
  const checkedInCount = bookings.filter(({ status }) => status === 'checked_in').length;
  const movedBookings = bookings.filter(({ choice }) => choice === choices.common);
  return (
    <Section title={t('slotCancellation.forAll')}>
      <Row
        gap="xs"
        role="radiogroup"
        aria-label={t('slotCancellation.forAll')}
        style={styles.tiles}
      >
        {COMMON_ACTIONS.map((value) => (
          <ChoiceTile
            key={value}
            label={t(`slotCancellation.actions.${value}`)}
            icon={ACTION_ICONS[value]}
            isSelected={value === action}
            onPress={() => {
              if (value !== action) onChange({ ...choices, common: { action: value } });
              setIsPicking(value === 'move');
            }}
          />
        ))}
      </Row>
      <Text variant="metadata">{t(`slotCancellation.actionHints.${action}`)}</Text>
      {action === 'move' && (
        <PickerField
          label={t('slotCancellation.destination')}
          icon="calendar"
          text={destination ? formatDateTime(destination.startsAt) : t('common.choose')}
          onPress={() => setIsPicking(true)}
        />
      )}
      <CapacityWarnings bookings={bookings} />
      {checkedInCount > 0 && (
        <ToggleRow
          label={t('slotCancellation.keepCheckedIn')}
          hint={t('slotCancellation.bookingCount', { count: checkedInCount })}
          value={choices.keepsCheckedIn}
          onChange={(keepsCheckedIn) => onChange({ ...choices, keepsCheckedIn })}
        />
      )}
      {isPicking && (
        <DestinationSheet
          slot={slot}
          destination={destination}
          participantCount={sumBookingField(movedBookings, 'participantCount')}
          onSelect={(selected) =>
            onChange({ ...choices, common: { action: 'move', destination: selected } })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
