import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ProgressBar, Row, Text } from '@/components';
import { sumSlotField, useSlotsQuery } from '@/features/slots';
import { useToday } from '@/features/workspace';

/** Counts today's check-ins from every device. It renders nothing until someone is expected. */
export function ArrivalsCard(): ReactElement | null {
  const { t } = useTranslation();
  const slots = useSlotsQuery(useToday()).data ?? [];
  const bookedCount = sumSlotField(slots, 'bookedCount');
  const checkedInCount = sumSlotField(slots, 'checkedInCount');
  if (bookedCount === 0) return null;
  return (
    <Card>
      <Row>
        <Text variant="label" color="textHeading" grow>
          {t('checkIn.arrivals')}
        </Text>
        <Text variant="cardTitle" tabular>{`${checkedInCount}/${bookedCount}`}</Text>
      </Row>
      <ProgressBar total={bookedCount} segments={[{ value: checkedInCount, tone: 'primary' }]} />
    </Card>
  );
}
