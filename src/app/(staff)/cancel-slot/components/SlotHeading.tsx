import type { ReactElement, ReactNode } from 'react';

import type { SlotResponse } from '@/api';
import { Column, Row, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

export function SlotHeading(props: { slot: SlotResponse; trailing?: ReactNode }): ReactElement {
  const { slot, trailing } = props;
  const { formatTimeRange, formatDateHeading } = useFormatter();
  return (
    <Column gap="none">
      <Row>
        <Text variant="title" tabular grow>
          {formatTimeRange(slot)}
        </Text>
        {trailing}
      </Row>
      <Text variant="metadata">
        {joinDetails(slot.activityName, formatDateHeading(slot.businessDate, 'long'))}
      </Text>
    </Column>
  );
}
