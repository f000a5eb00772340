import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DatePicker } from '@/components';
import { useTillsQuery } from '@/features/till';
import { useFormatter, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

const STATUSES = ['open', 'refunded', 'cancelled'] as const;

export type Filters = { date?: LocalDate; status?: (typeof STATUSES)[number]; tillId?: string };

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some(Boolean);
}

type SaleFiltersProps = { filters: Filters; onChange(filters: Filters): void };

export function SaleFilters({ filters, onChange }: SaleFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const today = useToday();
  const tills = useTillsQuery().data ?? [];
  const [isPickingDate, setIsPickingDate] = useState(false);
  const { date } = filters;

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
          label={date ? formatDateHeading(date, 'medium') : t('reservations.anyDate')}
          icon={date ? 'x' : 'calendar'}
          isSelected={Boolean(date)}
          onPress={() => (date ? toggleFilter('date', date) : setIsPickingDate(true))}
        />
        {STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`sales.filters.${status}`)}
            isSelected={filters.status === status}
            onPress={() => toggleFilter('status', status)}
          />
        ))}
        {tills.length > 1 &&
          tills.map(({ id, name }) => (
            <Chip
              key={id}
              label={name}
              icon="inbox"
              isSelected={filters.tillId === id}
              onPress={() => toggleFilter('tillId', id)}
            />
          ))}
      </ChipRow>
      {isPickingDate && (
        <DatePicker
          value={today}
          onSelect={(value) => toggleFilter('date', value)}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
