import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CancellationAction, SlotResponse } from '@/api';
import { Column, Icon, ListRow, Sheet } from '@/components';
import { getCustomerName } from '@/features/reservations';

import { ACTION_ICONS } from '../appearance';
import type { Choice, PlannedBooking } from '../choices';
import { DestinationSheet } from './DestinationSheet';

const ACTIONS = Object.keys(ACTION_ICONS) as CancellationAction[];

type BookingChoiceSheetProps = {
  slot: SlotResponse;
  booking: PlannedBooking;
  onSelect(choice: Choice): void;
  onClose(): void;
};

export function BookingChoiceSheet(props: BookingChoiceSheetProps): ReactElement {
  const { slot, booking, onSelect, onClose } = props;
  const { t } = useTranslation();
  const [isMoving, setIsMoving] = useState(false);

  function selectAction(action: CancellationAction): void {
    if (action === 'move') return setIsMoving(true);
    onClose();
    onSelect({ action });
  }

  if (isMoving) {
    return (
      <DestinationSheet
        slot={slot}
        destination={booking.choice.destination}
        participantCount={booking.participantCount}
        onSelect={(destination) => onSelect({ action: 'move', destination })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={getCustomerName(booking)} onClose={onClose}>
      <Column gap="none">
        {ACTIONS.filter((action) => booking.actions.includes(action)).map((action) => (
          <ListRow
            key={action}
            title={t(`slotCancellation.actions.${action}`)}
            subtitle={t(`slotCancellation.actionHints.${action}`)}
            icon={ACTION_ICONS[action]}
            isChecked={action === booking.choice.action}
            trailing={action === booking.choice.action && <Icon name="check" color="primary" />}
            onPress={() => selectAction(action)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
