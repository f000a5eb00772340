import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentStatus, DocumentType } from '@/api';
import { Chip, ChipRow } from '@/components';
import { INVOICE_STATUSES } from '@/features/documents';
import { type FilterChipsProps, OptionChip } from '@/features/filters';

type StatusFilter = DocumentStatus | 'overdue';

export type DocumentFilters = { type?: DocumentType; status?: StatusFilter };

const OFFER_STATUSES: StatusFilter[] = ['draft', 'sent', 'accepted', 'refused', 'cancelled'];
const STATUSES_BY_TYPE: Record<DocumentType, StatusFilter[]> = {
  invoice: ['overdue', 'draft', 'sent', 'partially_paid', 'paid', 'cancelled'],
  quote: OFFER_STATUSES,
  purchase_order: OFFER_STATUSES,
  credit_note: [],
};
const TYPES = Object.keys(STATUSES_BY_TYPE) as DocumentType[];
const ALL_STATUSES = [...new Set(Object.values(STATUSES_BY_TYPE).flat())];

export function DocumentFilterChips({
  filters,
  onChange,
}: FilterChipsProps<DocumentFilters>): ReactElement {
  const { type, status } = filters;
  const { t } = useTranslation();

  const statuses = type ? STATUSES_BY_TYPE[type] : ALL_STATUSES;

  function getLabel(value: StatusFilter): string {
    return t(`documents.status.${(type === 'invoice' && INVOICE_STATUSES[value]) || value}`);
  }

  function toggleType(value: DocumentType): void {
    if (value === type) return onChange({ status });
    onChange({ type: value, status: STATUSES_BY_TYPE[value].find((item) => item === status) });
  }

  return (
    <ChipRow>
      <Chip label={t('common.all')} isSelected={!type && !status} onPress={() => onChange({})} />
      <OptionChip
        label={t('documents.statusFilter')}
        icon="filter"
        options={statuses.map((value) => ({ value, label: getLabel(value) }))}
        value={status}
        onChange={(value) => onChange({ type, status: value })}
      />
      {TYPES.map((value) => (
        <Chip
          key={value}
          label={t(`documents.lists.${value}`)}
          isSelected={value === type}
          onPress={() => toggleType(value)}
        />
      ))}
    </ChipRow>
  );
}
