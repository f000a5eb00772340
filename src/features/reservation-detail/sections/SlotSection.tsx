import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Section, Text, TextButton } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import type { SectionProps } from '../types';
import { useCanEdit } from '../useReservationEdit';

export function SlotSection({ reservation, openSheet }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  const { slot } = reservation;
  const moveButton = useCanEdit(reservation) && (
    <TextButton
      label={t('reservations.move.action')}
      requiresConnection
      onPress={() => openSheet('move')}
    />
  );
  return (
    <Section title={t('booking.steps.slot')} action={moveButton}>
      <Column gap="none">
        <Text variant="cardTitle">{slot.activityName}</Text>
        <Text variant="metadata">
          {joinDetails(
            formatDateHeading(slot.businessDate, 'long'),
            formatTimeRange(slot),
            slot.isPrivate && t('slots.private'),
          )}
        </Text>
      </Column>
    </Section>
  );
}
