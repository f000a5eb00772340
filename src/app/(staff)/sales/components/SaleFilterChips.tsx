import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components';
import { DateChip, type FilterChipsProps, hasFilters, toggleFilter } from '@/features/filters';
import { useTillsQuery } from '@/features/till';
import type { LocalDate } from '@/lib/dates';

const STATUSES = ['open', 'refunded', 'cancelled'] as const;

export type SaleFilters = { date?: LocalDate; status?: (typeof STATUSES)[number]; tillId?: string };

export function SaleFilterChips({
  filters,
  onChange,
}: FilterChipsProps<SaleFilters>): ReactElement {
  const { t } = useTranslation();
  const tills = useTillsQuery().data ?? [];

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
      {STATUSES.map((status) => (
        <Chip
          key={status}
          label={t(`sales.filters.${status}`)}
          isSelected={filters.status === status}
          onPress={() => onChange(toggleFilter(filters, 'status', status))}
        />
      ))}
      {tills.length > 1 &&
        tills.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            icon="inbox"
            isSelected={filters.tillId === id}
            onPress={() => onChange(toggleFilter(filters, 'tillId', id))}
          />
        ))}
    </ChipRow>
  );
}
