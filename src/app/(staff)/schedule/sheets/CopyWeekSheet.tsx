import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { copyPreviousWeekMutation } from '@/api';
import { ConfirmSheet, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { type LocalDate, shiftDate } from '@/lib/dates';

import { useWeekLabel } from '../components/WeekSwitcher';
import { DAYS_PER_WEEK } from '../shiftTimes';

export function CopyWeekSheet(props: { startDate: LocalDate; onClose(): void }): ReactElement {
  const { startDate, onClose } = props;
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const week = useWeekLabel(startDate);
  const previousWeek = useWeekLabel(shiftDate(startDate, -DAYS_PER_WEEK));
  const copy = useWrite(copyPreviousWeekMutation(), {
    onSuccess: ({ copiedCount, skippedCount }) => {
      onClose();
      const sentences = [t('schedule.copy.copied', { count: copiedCount })];
      if (skippedCount > 0) sentences.push(t('schedule.copy.skipped', { count: skippedCount }));
      showToast('success', sentences.join(' '));
    },
  });
  return (
    <ConfirmSheet
      title={t('schedule.copy.title')}
      message={t('schedule.copy.message', { week, previousWeek })}
      confirmLabel={t('schedule.copy.confirm')}
      isBusy={copy.isPending}
      onConfirm={() => copy.submit({ body: { locationId, startDate } })}
      onClose={onClose}
    />
  );
}
