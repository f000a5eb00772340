import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PriceQuote, SlotResponse } from '@/api';
import { Badge, Column, Row, Section, Text, TextButton } from '@/components';
import type { Rate } from '@/features/reservations';
import { getAvailabilityStatus } from '@/features/slots';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

export type StepProps = {
  slot: SlotResponse;
  rates: Rate[];
  quote: PriceQuote | undefined;
  onChangeSlot(): void;
};

export function SlotSummary({
  slot,
  onChangeSlot,
}: Pick<StepProps, 'slot' | 'onChangeSlot'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  return (
    <Section
      title={t('booking.steps.slot')}
      action={
        <TextButton
          label={t('common.change')}
          accessibilityLabel={t('booking.changeSlot')}
          onPress={onChangeSlot}
        />
      }
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="cardTitle">{slot.activityName}</Text>
          <Text variant="metadata">
            {joinDetails(formatDateHeading(slot.businessDate, 'medium'), formatTimeRange(slot))}
          </Text>
        </Column>
        <Badge {...getAvailabilityStatus(slot)} />
      </Row>
    </Section>
  );
}
