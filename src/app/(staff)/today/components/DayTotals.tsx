import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Row, StatTile } from '@/components';
import { useFormatter, useHasPermission } from '@/features/workspace';

export function DayTotals({ slots }: { slots: readonly SlotResponse[] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatter();
  const canViewAmounts = useHasPermission('amount.view');
  const sumField = (field: 'bookedCount' | 'checkedInCount' | 'dueCents'): number =>
    slots.reduce((sum, slot) => sum + (slot[field] ?? 0), 0);
  return (
    <Row>
      <StatTile label={t('today.expected')} value={String(sumField('bookedCount'))} />
      <StatTile label={t('today.checkedIn')} value={String(sumField('checkedInCount'))} />
      {canViewAmounts && (
        <StatTile label={t('today.toCollect')} value={formatShortMoney(sumField('dueCents'))} />
      )}
    </Row>
  );
}
