import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotChanges } from '@/api';
import {
  Button,
  Column,
  ListRow,
  Notice,
  Sheet,
  SheetFooter,
  showToast,
  Text,
  TextButton,
} from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

const COLLAPSED_COUNT = 3;
const ICONS = { booked: 'users', manual_close: 'lock', manual_capacity: 'sliders' } as const;

/** The slots that a change leaves as they are, each with its reason. */
export function KeptSlotList({ changes }: { changes: SlotChanges }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { keptCount } = changes;
  const keptSlots = isExpanded ? changes.keptSlots : changes.keptSlots.slice(0, COLLAPSED_COUNT);
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  return (
    <Column gap="xs">
      <Notice variant="warning" message={t('openingHours.kept.notice', { count: keptCount })} />
      {keptSlots.map(({ id, startsAt, activityName, reason, bookedCount }) => (
        <ListRow
          key={id}
          icon={ICONS[reason]}
          title={formatDateTime(startsAt)}
          subtitle={joinDetails(
            activityName,
            reason === 'booked'
              ? t('slots.bookedCount', { count: bookedCount })
              : t(`openingHours.kept.${reason}`),
          )}
        />
      ))}
      {keptSlots.length < changes.keptSlots.length && (
        <TextButton label={t('openingHours.kept.showMore')} onPress={() => setIsExpanded(true)} />
      )}
      {isExpanded && keptCount > keptSlots.length && (
        <Text variant="metadata">
          {t('openingHours.kept.more', { count: keptCount - keptSlots.length })}
        </Text>
      )}
    </Column>
  );
}

type KeptSlotsReport = { showResult(changes: SlotChanges): void; sheet: ReactNode };

/** Confirms a saved change: by a toast, or by a sheet if it kept slots. Then calls `onDone`. */
export function useKeptSlotsReport(onDone?: () => void): KeptSlotsReport {
  const { t } = useTranslation();
  const [changes, setChanges] = useState<SlotChanges | null>(null);
  function closeSheet(): void {
    setChanges(null);
    onDone?.();
  }
  return {
    showResult: (result) => {
      if (result.keptCount > 0) return setChanges(result);
      showToast('success', t('common.saved'));
      onDone?.();
    },
    sheet: changes && (
      <Sheet title={t('common.saved')} onClose={closeSheet}>
        <KeptSlotList changes={changes} />
        <SheetFooter>
          <Button label={t('common.done')} onPress={closeSheet} />
        </SheetFooter>
      </Sheet>
    ),
  };
}
