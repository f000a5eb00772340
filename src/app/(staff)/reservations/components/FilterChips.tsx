import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReservationStatus } from '@/api';
import { Chip, ChipRow, DatePicker } from '@/components';
import { getReservationStatus, RESERVATION_STATUSES } from '@/features/reservations';
import { useFormatter, useHasPermission, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

export type Filters = { date?: LocalDate; balanceDue?: true; status?: ReservationStatus };

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

export function FilterChips(props: {
  filters: Filters;
  onChange(filters: Filters): void;
}): ReactElement {
  const { filters, onChange } = props;
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const today = useToday();
  const canViewAmounts = useHasPermission('amount.view');
  const [isPickingDate, setIsPickingDate] = useState(false);

  function toggleFilter<Name extends keyof Filters>(name: Name, value: Filters[Name]): void {
    onChange({ ...filters, [name]: filters[name] === value ? undefined : value });
  }

  return (
    <>
      <ChipRow>
        <Chip
          label={t('common.all')}
          isSelected={!hasFilters(filters)}
          onPress={() => onChange({})}
        />
        <Chip
          label={
            filters.date ? formatDateHeading(filters.date, 'medium') : t('reservations.anyDate')
          }
          icon={filters.date ? 'x' : 'calendar'}
          isSelected={Boolean(filters.date)}
          onPress={() =>
            filters.date ? toggleFilter('date', filters.date) : setIsPickingDate(true)
          }
        />
        {canViewAmounts && (
          <Chip
            label={t('reservations.balance.dueLabel')}
            isSelected={Boolean(filters.balanceDue)}
            onPress={() => toggleFilter('balanceDue', true)}
          />
        )}
        {RESERVATION_STATUSES.map((status) => (
          <Chip
            key={status}
            label={getReservationStatus(status).label}
            isSelected={filters.status === status}
            onPress={() => toggleFilter('status', status)}
          />
        ))}
      </ChipRow>
      {isPickingDate && (
        <DatePicker
          value={today}
          onSelect={(date) => toggleFilter('date', date)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
