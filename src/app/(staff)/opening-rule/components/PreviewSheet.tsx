import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { OpeningRulePreview, PreviewDay } from '@/api';
import { Button, Column, Divider, Notice, Row, Sheet, Text } from '@/components';
import { KeptSlotList } from '@/features/opening-hours';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

const MAX_LISTED_TIME_COUNT = 8;

function DayRow({ day }: { day: PreviewDay }): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading, formatTime, formatTimeRange } = useFormatter();
  const { slots } = day;
  const times = slots.map((slot) =>
    slots.length === 1 ? formatTimeRange(slot) : formatTime(slot.startsAt),
  );
  const text =
    times.length > MAX_LISTED_TIME_COUNT
      ? joinDetails(
          `${times.slice(0, 2).join(', ')} … ${times.at(-1)}`,
          t('openingHours.slotCount', { count: times.length }),
        )
      : times.join(', ');
  return (
    <Row style={styles.day}>
      <Text variant="metadataStrong" style={styles.date}>
        {formatDateHeading(day.businessDate, 'medium')}
      </Text>
      <Text variant="metadata" color={text ? 'textPrimary' : 'textSecondary'} tabular grow>
        {text || t('openingHours.preview.noSlot')}
      </Text>
    </Row>
  );
}

type PreviewSheetProps = {
  preview: OpeningRulePreview;
  isDeletion: boolean;
  isBusy: boolean;
  onConfirm(): void;
  onClose(): void;
};

/** What saving or deleting a rule will do. */
export function PreviewSheet(props: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { days, slotChanges } = props.preview;
  const { addedCount, removedCount, keptCount } = slotChanges;
  const summary = joinDetails(
    addedCount > 0 && t('openingHours.preview.added', { count: addedCount }),
    removedCount > 0 && t('openingHours.preview.removed', { count: removedCount }),
  );
  return (
    <Sheet
      title={t(props.isDeletion ? 'openingHours.deleteTitle' : 'openingHours.preview.title')}
      onClose={props.onClose}
    >
      <Notice message={summary || t('openingHours.preview.unchanged')} />
      {!props.isDeletion && (
        <Column gap="sm">
          <Text variant="overline">{t('openingHours.preview.firstWeek')}</Text>
          {days.map((day) => (
            <Column key={day.businessDate} gap="sm">
              <Divider />
              <DayRow day={day} />
            </Column>
          ))}
        </Column>
      )}
      {keptCount > 0 && <KeptSlotList changes={slotChanges} />}
      <Button
        label={t(props.isDeletion ? 'openingHours.delete' : 'openingHours.preview.confirm')}
        variant={props.isDeletion ? 'danger' : 'primary'}
        isBusy={props.isBusy}
        requiresConnection
        onPress={props.onConfirm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'flex-start' },
  date: { width: 96 },
});
