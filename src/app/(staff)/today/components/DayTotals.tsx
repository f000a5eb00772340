import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Row, StatTile } from '@/components';
import { sumSlotField } from '@/features/slots';
import { useFormatter, useHasPermission } from '@/features/workspace';

export function DayTotals({ slots }: { slots: readonly SlotResponse[] }): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatter();
  const canViewAmounts = useHasPermission('amount.view');
  return (
    <Row>
      <StatTile label={t('today.expected')} value={String(sumSlotField(slots, 'bookedCount'))} />
      <StatTile
        label={t('today.checkedIn')}
        value={String(sumSlotField(slots, 'checkedInCount'))}
      />
      {canViewAmounts && (
        <StatTile
          label={t('today.toCollect')}
          value={formatShortMoney(sumSlotField(slots, 'dueCents'))}
        />
      )}
    </Row>
  );
}
