import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SlotResponse } from '@/api';
import { Badge, Card, Column, Row, Text } from '@/components';
import { colors, radii, spacing } from '@/constants/theme';
import { getSlotStatus, OccupancyBar, ResourceLimit } from '@/features/slots';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type TimelineRowProps = { slot: SlotResponse; now: Date; isSelected: boolean; onPress(): void };

export function TimelineRow({ slot, now, isSelected, onPress }: TimelineRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatMoney } = useFormatter();
  const status = getSlotStatus(slot, now);
  const bookedText = slot.isPrivate
    ? joinDetails(t('slots.private'), String(slot.bookedCount))
    : `${slot.bookedCount}/${slot.capacity}`;
  return (
    <Row gap="xs" style={styles.row}>
      <Column gap="none" style={styles.times}>
        <Text variant="bodyStrong" tabular>
          {formatTime(slot.startsAt)}
        </Text>
        <Text variant="caption" color="textPrimary" tabular>
          {formatTime(slot.endsAt)}
        </Text>
      </Column>
      <Card tone={status.tone} isSelected={isSelected} onPress={onPress} style={styles.card}>
        <Row>
          <Text variant="bodyStrong" numberOfLines={2} grow>
            {slot.activityName}
          </Text>
          <Badge {...status} />
        </Row>
        <OccupancyBar slot={slot} />
        <Row style={styles.figures}>
          <Text variant="metadata">
            <Text variant="metadataStrong">{bookedText}</Text>
            {` ${t('today.occupancy', { count: slot.checkedInCount })}`}
          </Text>
          {slot.dueCents ? (
            <Text variant="metadataStrong" color="warning" tabular>
              {t('reservations.balance.due', { amount: formatMoney(slot.dueCents) })}
            </Text>
          ) : null}
        </Row>
        <ResourceLimit slot={slot} now={now} />
      </Card>
    </Row>
  );
}

export function NowMarker({ now }: { now: Date }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(now);
  return (
    <Row gap="none" accessible role="group" aria-label={t('today.now', { time })}>
      <View style={styles.nowPill}>
        <Text variant="badge" color="onColor" tabular>
          {time}
        </Text>
      </View>
      <View style={styles.nowLine} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  times: { minWidth: 50, paddingTop: spacing.md },
  card: { flex: 1 },
  figures: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  nowPill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.headerForeground,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.headerForeground },
});
