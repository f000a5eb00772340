import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlotResponse } from '@/api';
import { Divider, Sheet, Text } from '@/components';
import { DayStrip, SlotPicker } from '@/features/slots';
import { useToday } from '@/features/workspace';

type DestinationSheetProps = {
  /** The slot that is being cancelled. */
  slot: SlotResponse;
  destination?: SlotResponse;
  participantCount: number;
  onSelect(destination: SlotResponse): void;
  onClose(): void;
};

export function DestinationSheet(props: DestinationSheetProps): ReactElement {
  const { slot, destination, onClose } = props;
  const { t } = useTranslation();
  const today = useToday();
  const { businessDate } = destination ?? slot;
  const [date, setDate] = useState(businessDate < today ? today : businessDate);
  return (
    <Sheet title={t('slotCancellation.destination')} onClose={onClose}>
      <Text>{t('slotCancellation.placesNeeded', { count: props.participantCount })}</Text>
      <DayStrip date={date} onChange={setDate} />
      <Divider />
      <SlotPicker
        date={date}
        activityId={slot.activityId}
        excludedSlotId={slot.id}
        selectedSlotId={destination?.id}
        onChangeDate={setDate}
        onSelect={(selected) => {
          onClose();
          props.onSelect(selected);
        }}
      />
    </Sheet>
  );
}
