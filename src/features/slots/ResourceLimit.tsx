import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Icon, Row, Text } from '@/components';

import { hasEnded } from './slotStatus';

/** Explains why a slot offers less than its capacity suggests. */
export function ResourceLimit(props: { slot: SlotResponse; now: Date }): ReactElement | null {
  const { slot, now } = props;
  const { t } = useTranslation();
  const name = slot.limitingResourceName;
  if (!name || slot.status !== 'open' || hasEnded(slot, now)) return null;
  return (
    <Row gap="xs">
      <Icon name="box" size={14} color="textSecondary" />
      <Text variant="metadata" grow>
        {t(slot.availableCount === 0 ? 'slots.resourceInUse' : 'slots.limitedBy', { name })}
      </Text>
    </Row>
  );
}
