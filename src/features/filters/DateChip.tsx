import { type ReactElement, useState } from 'react';

import { Chip, DatePicker } from '@/components';
import { useFormatter, useToday } from '@/features/workspace';
import type { LocalDate } from '@/lib/dates';

type DateChipProps = { label: string; value?: LocalDate; onChange(value?: LocalDate): void };

/** A press opens the date picker, or clears `value` if it is set. */
export function DateChip({ label, value, onChange }: DateChipProps): ReactElement {
  const { formatDateHeading } = useFormatter();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        label={value ? formatDateHeading(value, 'medium') : label}
        icon={value ? 'x' : 'calendar'}
        isSelected={Boolean(value)}
        onPress={() => (value ? onChange(undefined) : setIsOpen(true))}
      />
      {isOpen && <DatePicker value={today} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}
