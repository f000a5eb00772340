import type { SlotResponse } from '@/api';

export function sumSlotField(
  slots: readonly SlotResponse[],
  field: 'bookedCount' | 'checkedInCount' | 'dueCents',
): number {
  return slots.reduce((sum, slot) => sum + (slot[field] ?? 0), 0);
}
