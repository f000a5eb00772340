import type { LocalDate } from '@/lib/dates';

export type DatePickerProps = {
  value: LocalDate;
  onSelect(date: LocalDate): void;
  /** Also called after a selection. */
  onClose(): void;
};
