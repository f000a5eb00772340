import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResourceResponse, SlotUse } from '@/api';
import { Badge, Icon, ListRow, Row } from '@/components';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

type SlotUseRowProps = {
  resource: ResourceResponse;
  slotUse: SlotUse;
  hasConflict?: boolean;
  /** Runs before the slot's screen opens. */
  onLeave(): void;
};

export function SlotUseRow(props: SlotUseRowProps): ReactElement {
  const { resource, slotUse } = props;
  const { t } = useTranslation();
  const { formatTime, formatTimeRange } = useFormatter();
  const navigation = useStackNavigation();
  return (
    <ListRow
      title={formatTimeRange(slotUse)}
      subtitle={joinDetails(
        slotUse.activityName,
        resource.quantity > 1 && t('resources.day.taken', { unitCount: slotUse.unitCount }),
        slotUse.releasedAt !== slotUse.endsAt &&
          t('resources.day.readyAt', { time: formatTime(slotUse.releasedAt) }),
      )}
      trailing={
        <Row gap="xs">
          {props.hasConflict && <Badge label={t('resources.conflict')} tone="error" />}
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      }
      onPress={() => {
        props.onLeave();
        navigation.navigate('Slot', { slotId: slotUse.slotId });
      }}
    />
  );
}
