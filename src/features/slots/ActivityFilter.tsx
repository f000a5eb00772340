import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Chip, ChipRow } from '@/components';

type ActivityFilterProps = {
  slots: readonly SlotResponse[];
  activityId: string | null;
  onChange(activityId: string | null): void;
};

/** A chosen activity with no slot on this day filters nothing, since it has no chip to clear. */
export function filterByActivity(
  slots: readonly SlotResponse[],
  activityId: string | null,
): SlotResponse[] {
  const matchingSlots = slots.filter((slot) => slot.activityId === activityId);
  return matchingSlots.length > 0 ? matchingSlots : [...slots];
}

export function ActivityFilter({
  slots,
  activityId,
  onChange,
}: ActivityFilterProps): ReactElement | null {
  const { t } = useTranslation();
  const namesById = new Map(slots.map((slot) => [slot.activityId, slot.activityName]));
  if (namesById.size < 2) return null;
  return (
    <ChipRow>
      <Chip
        label={t('common.all')}
        isSelected={!activityId || !namesById.has(activityId)}
        onPress={() => onChange(null)}
      />
      {[...namesById].map(([id, name]) => (
        <Chip key={id} label={name} isSelected={id === activityId} onPress={() => onChange(id)} />
      ))}
    </ChipRow>
  );
}
