import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListHeading } from '@/components';
import { useFormatter } from '@/features/workspace';
import { countDaysBetween, type LocalDate } from '@/lib/dates';

/** Starts a day in a list that is ordered by date. */
export function DayHeading({ date, today }: { date: LocalDate; today: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const relativeNames: Record<number, string> = {
    [-1]: t('common.yesterday'),
    0: t('common.today'),
    1: t('common.tomorrow'),
  };
  const style = date.slice(0, 4) === today.slice(0, 4) ? 'long' : 'full';
  return (
    <ListHeading title={relativeNames[countDaysBetween(today, date)] ?? formatDate(date, style)} />
  );
}
