import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReservationStatus } from '@/api';
import { Chip, ChipRow } from '@/components';
import { DateChip, type FilterChipsProps, hasFilters, toggleFilter } from '@/features/filters';
import { getReservationStatus, RESERVATION_STATUSES } from '@/features/reservations';
import { useHasPermission } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

export type ReservationFilters = {
  date?: LocalDate;
  balanceDue?: true;
  status?: ReservationStatus;
};

export function ReservationFilterChips({
  filters,
  onChange,
}: FilterChipsProps<ReservationFilters>): ReactElement {
  const { t } = useTranslation();
  const canViewAmounts = useHasPermission('amount.view');

  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!hasFilters(filters)}
        onPress={() => onChange({})}
      />
      <DateChip
        label={t('reservations.anyDate')}
        value={filters.date}
        onChange={(date) => onChange({ ...filters, date })}
      />
      {canViewAmounts && (
        <Chip
          label={t('reservations.balance.dueLabel')}
          isSelected={Boolean(filters.balanceDue)}
          onPress={() => onChange(toggleFilter(filters, 'balanceDue', true))}
        />
      )}
      {RESERVATION_STATUSES.map((status) => (
        <Chip
          key={status}
          label={getReservationStatus(status).label}
          isSelected={filters.status === status}
          onPress={() => onChange(toggleFilter(filters, 'status', status))}
        />
      ))}
    </ChipRow>
  );
}
