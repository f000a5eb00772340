import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Divider, Sheet } from '@/components';
import { DayStrip, SlotPicker } from '@/features/slots';
import { useToday, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import {
  addBasketItem,
  type BasketItem,
  findBasketSlot,
  setBasketSlot,
} from '@/stores/basketStore';

type SlotSheetProps = { activityId: string; item?: BasketItem; onClose(): void };

/** Chooses the slot of an activity's tickets, and adds `item` to it. */
export function SlotSheet({ activityId, item, onClose }: SlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { timezone } = useWorkspace().location;
  const [currentSlot] = useState(() => findBasketSlot(activityId));
  const [date, setDate] = useState(
    currentSlot ? toBusinessDate(currentSlot.startsAt, timezone) : today,
  );

  function selectSlot({ id, startsAt }: SlotResponse): void {
    const slot = { id, activityId, startsAt };
    setBasketSlot(slot);
    if (item) addBasketItem({ ...item, slot });
    onClose();
  }

  return (
    <Sheet title={t('selling.chooseSlot')} onClose={onClose}>
      <DayStrip date={date} onChange={setDate} />
      <Divider />
      <SlotPicker
        date={date}
        activityId={activityId}
        selectedSlotId={currentSlot?.id}
        onSelect={selectSlot}
      />
    </Sheet>
  );
}
