import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuditFiltersOptions } from '@/api';
import { ChipRow } from '@/components';
import { DateChip, type FilterChipsProps, OptionChip } from '@/features/filters';
import { useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

import { SUBJECT_ICONS } from '../subjectIcons';

export type AuditFilters = {
  date?: LocalDate;
  memberId?: string;
  subjectType?: string;
  locationId?: string;
};

export function AuditFilterChips({
  filters,
  onChange,
}: FilterChipsProps<AuditFilters>): ReactElement {
  const { t } = useTranslation();
  const { locations } = useWorkspace();
  const { members = [], subjectTypes = [] } = useQuery(getAuditFiltersOptions()).data ?? {};
  const subjectOptions = subjectTypes
    .map((value) => ({
      value,
      icon: SUBJECT_ICONS[value] ?? 'tag',
      label: t(`auditLog.subjects.${value}`, { defaultValue: '' }),
    }))
    .filter(({ label }) => label !== '')
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <ChipRow>
      <OptionChip
        label={t('auditLog.filters.member')}
        icon="user"
        options={members.map(({ id, displayName }) => ({
          value: id,
          label: displayName,
          icon: 'user',
        }))}
        value={filters.memberId}
        onChange={(memberId) => onChange({ ...filters, memberId })}
      />
      <OptionChip
        label={t('auditLog.filters.subject')}
        icon="tag"
        options={subjectOptions}
        value={filters.subjectType}
        onChange={(subjectType) => onChange({ ...filters, subjectType })}
      />
      <DateChip
        label={t('auditLog.filters.date')}
        value={filters.date}
        onChange={(date) => onChange({ ...filters, date })}
      />
      <OptionChip
        label={t('auditLog.filters.location')}
        icon="map-pin"
        options={locations.map(({ id, name }) => ({ value: id, label: name, icon: 'map-pin' }))}
        value={filters.locationId}
        onChange={(locationId) => onChange({ ...filters, locationId })}
      />
    </ChipRow>
  );
}
