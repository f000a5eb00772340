import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getSlotQueryKey, type SlotResponse, updateSlotMutation } from '@/api';
import {
  Badge,
  Button,
  Card,
  Column,
  CounterRow,
  Divider,
  Row,
  showToast,
  Text,
  ToggleRow,
} from '@/components';
import { useWrite } from '@/features/data';
import { getSlotStatus, OccupancyBar, ResourceLimit } from '@/features/slots';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useCurrentTime } from '@/lib/useCurrentTime';
import { useIsOnline } from '@/stores/connectionStore';

import { CancelSlotRow } from './CancelSlotRow';
import { RemoveSlotButton } from './RemoveSlotButton';
import { SlotGuides } from './SlotGuides';

const MAX_CAPACITY = 100_000;

export type SlotProps = {
  slot: SlotResponse;
  /** True beside Today's timeline, whose top bar does not name the activity. */
  isPane: boolean;
};

function OpenToggle({ slot }: { slot: SlotResponse }): ReactElement {
  const { t } = useTranslation();
  const path = { slot_id: slot.id };
  const update = useWrite(updateSlotMutation(), { updatedQueryKey: getSlotQueryKey({ path }) });
  return (
    <ToggleRow
      label={t('slots.openForBooking')}
      value={slot.status === 'open'}
      disabled={!useIsOnline() || update.isPending}
      onChange={(isOpen) =>
        update.submit({ path, body: { version: slot.version, status: isOpen ? 'open' : 'closed' } })
      }
    />
  );
}

function CapacityEditor({ slot }: { slot: SlotResponse }): ReactElement {
  const { t } = useTranslation();
  const path = { slot_id: slot.id };
  const [draft, setDraft] = useState<{ capacity: number; version: number } | null>(null);
  const clearDraft = (): void => setDraft(null);
  const update = useWrite(updateSlotMutation(), {
    updatedQueryKey: getSlotQueryKey({ path }),
    onReload: clearDraft,
    onSuccess: () => {
      clearDraft();
      showToast('success', t('slots.capacitySaved'));
    },
  });
  const capacity = draft?.capacity ?? slot.capacity;
  return (
    <>
      <CounterRow
        label={t(slot.isPrivate ? 'slots.maxPartySize' : 'slots.capacity')}
        hint={
          slot.bookedCount > 0 && capacity <= slot.bookedCount
            ? t('slots.capacityFloor', { count: slot.bookedCount })
            : undefined
        }
        value={capacity}
        min={slot.bookedCount}
        max={MAX_CAPACITY}
        onChange={(value) =>
          setDraft(
            value === slot.capacity
              ? null
              : { capacity: value, version: draft?.version ?? slot.version },
          )
        }
      />
      {draft && (
        <Row>
          <Button label={t('common.cancel')} variant="secondary" onPress={clearDraft} />
          <Button
            label={t('common.save')}
            isBusy={update.isPending}
            requiresConnection
            grow
            onPress={() => update.submit({ path, body: draft })}
          />
        </Row>
      )}
    </>
  );
}

export function SlotSummaryCard({ slot, isPane }: SlotProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeRange, formatDateHeading } = useFormatter();
  const now = useCurrentTime();
  const isEditable = slot.status !== 'cancelled';
  const canClose = useHasPermission('slot.close') && isEditable;
  const canManage = useHasPermission('slot.manage') && isEditable;
  return (
    <Card>
      <Row>
        <Column gap="none" grow>
          {isPane && (
            <Text variant="title" role="heading">
              {slot.activityName}
            </Text>
          )}
          <Text variant={isPane ? 'cardTitle' : 'title'} tabular>
            {formatTimeRange(slot)}
          </Text>
          <Text variant="metadata">{formatDateHeading(slot.businessDate, 'long')}</Text>
          <SlotGuides slotId={slot.id} />
        </Column>
        <Badge {...getSlotStatus(slot, now)} />
      </Row>
      <OccupancyBar slot={slot} />
      <Row style={styles.counts}>
        <Text variant="metadata">{t('slots.checkedInCount', { count: slot.checkedInCount })}</Text>
        <Text variant="metadata">{t('slots.bookedCount', { count: slot.bookedCount })}</Text>
        <Text variant="metadata">
          {slot.isPrivate ? t('slots.private') : t('slots.placeCount', { count: slot.capacity })}
        </Text>
      </Row>
      <ResourceLimit slot={slot} now={now} />
      {canClose && <Divider />}
      {canClose && <OpenToggle slot={slot} />}
      {canManage && <Divider />}
      {canManage && <CapacityEditor slot={slot} />}
      {canManage && !slot.isGenerated && slot.bookedCount === 0 ? (
        <RemoveSlotButton slotId={slot.id} isPane={isPane} />
      ) : (
        <CancelSlotRow slot={slot} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  counts: { justifyContent: 'space-between', flexWrap: 'wrap', paddingBottom: 2 },
});
