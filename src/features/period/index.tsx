import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DatePicker, FieldRow, PickerField } from '@/components';
import { useFormatter } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

export type Period = { from: LocalDate; to: LocalDate };

/** Two date fields. Picking one past the other moves both, so the period is never inverted. */
export function PeriodFields(props: {
  period: Period;
  onChange(period: Period): void;
}): ReactElement {
  const { period, onChange } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [openField, setOpenField] = useState<keyof Period | null>(null);

  function selectDate(field: keyof Period, date: LocalDate): void {
    const changed = { ...period, [field]: date };
    onChange(changed.from <= changed.to ? changed : { from: date, to: date });
  }

  return (
    <>
      <FieldRow>
        {(['from', 'to'] as const).map((field) => (
          <PickerField
            key={field}
            label={t(`dashboard.${field}`)}
            text={formatDate(period[field], 'shortWithYear')}
            onPress={() => setOpenField(field)}
          />
        ))}
      </FieldRow>
      {openField && (
        <DatePicker
          value={period[openField]}
          onSelect={(date) => selectDate(openField, date)}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
