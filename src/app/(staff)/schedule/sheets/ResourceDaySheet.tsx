import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ResourceDay, ResourceResponse } from '@/api';
import { Column, Notice, ProgressBar, Sheet, Text } from '@/components';
import { useFormatter } from '@/features/workspace';

import { SlotUseRow } from '../components/SlotUseRow';

type ResourceDaySheetProps = { resource: ResourceResponse; day: ResourceDay; onClose(): void };

export function ResourceDaySheet({ resource, day, onClose }: ResourceDaySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  const { quantity } = resource;
  const conflictingSlotIds = new Set(day.conflicts.flatMap(({ slotIds }) => slotIds));
  const tone = day.conflicts.length > 0 ? 'error' : 'primary';
  return (
    <Sheet title={resource.name} onClose={onClose}>
      <Column gap="sm">
        <Text variant="overline">{formatDateHeading(day.businessDate, 'long')}</Text>
        {quantity > 1 && (
          <>
            <Text variant="bodyStrong">
              {t('resources.day.peak', { peakCount: day.peakCount, quantity })}
            </Text>
            <ProgressBar total={quantity} segments={[{ value: day.peakCount, tone }]} />
          </>
        )}
      </Column>
      {day.conflicts.map((conflict) => (
        <Notice
          key={conflict.startsAt}
          variant="error"
          message={t('resources.day.shortage', {
            time: formatTimeRange(conflict),
            peakCount: conflict.peakCount,
            quantity,
          })}
        />
      ))}
      <Column gap="none">
        {day.uses.map((slotUse) => (
          <SlotUseRow
            key={slotUse.slotId}
            resource={resource}
            slotUse={slotUse}
            hasConflict={conflictingSlotIds.has(slotUse.slotId)}
            onLeave={onClose}
          />
        ))}
      </Column>
    </Sheet>
  );
}
