import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAuditFiltersOptions } from '@/api';
import { Chip, ChipRow, DatePicker, type IconName, type Option, OptionSheet } from '@/components';
import { useFormatter, useToday, useWorkspace } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

import { SUBJECT_ICONS } from '../subjectIcons';

export type AuditFilters = {
  date?: LocalDate;
  memberId?: string;
  subjectType?: string;
  locationId?: string;
};

type OptionChipProps = {
  label: string;
  icon: IconName;
  options: Option<string>[];
  value?: string;
  onChange(value?: string): void;
};

function OptionChip({
  label,
  icon,
  options,
  value,
  onChange,
}: OptionChipProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (options.length < 2 && !value) return null;
  return (
    <>
      <Chip
        label={options.find((option) => option.value === value)?.label ?? label}
        icon={value ? 'x' : icon}
        isSelected={Boolean(value)}
        onPress={() => (value ? onChange(undefined) : setIsOpen(true))}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options.map((option) => ({ ...option, icon: option.icon ?? icon }))}
          value=""
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function AuditFilterChips(props: {
  filters: AuditFilters;
  onChange(filters: AuditFilters): void;
}): ReactElement {
  const { filters, onChange } = props;
  const { t } = useTranslation();
  const { formatDateHeading } = useFormatter();
  const today = useToday();
  const { locations } = useWorkspace();
  const { members = [], subjectTypes = [] } = useQuery(getAuditFiltersOptions()).data ?? {};
  const [isPickingDate, setIsPickingDate] = useState(false);
  const subjectOptions = subjectTypes
    .map((value) => ({
      value,
      icon: SUBJECT_ICONS[value],
      label: t(`auditLog.subjects.${value}`, { defaultValue: '' }),
    }))
    .filter(({ label }) => label !== '')
    .sort((first, second) => first.label.localeCompare(second.label));

  return (
    <>
      <ChipRow>
        <OptionChip
          label={t('auditLog.filters.member')}
          icon="user"
          options={members.map(({ id, displayName }) => ({ value: id, label: displayName }))}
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
        <Chip
          label={
            filters.date ? formatDateHeading(filters.date, 'medium') : t('auditLog.filters.date')
          }
          icon={filters.date ? 'x' : 'calendar'}
          isSelected={Boolean(filters.date)}
          onPress={() =>
            filters.date ? onChange({ ...filters, date: undefined }) : setIsPickingDate(true)
          }
        />
        <OptionChip
          label={t('auditLog.filters.location')}
          icon="map-pin"
          options={locations.map(({ id, name }) => ({ value: id, label: name }))}
          value={filters.locationId}
          onChange={(locationId) => onChange({ ...filters, locationId })}
        />
      </ChipRow>
      {isPickingDate && (
        <DatePicker
          value={today}
          onSelect={(date) => onChange({ ...filters, date })}
          onClose={() => setIsPickingDate(false)}
        />
      )}
    </>
  );
}
