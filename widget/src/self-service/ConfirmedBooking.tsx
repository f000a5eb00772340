import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import { CancelBooking } from './CancelBooking';
import { ChangeOptions } from './ChangeOptions';
import { MoveBooking } from './MoveBooking';
import type { PublicActivity } from '../api/types';
import { Confirmation, type ConfirmationProps } from '../booking/Confirmation';
import { useLocation, useMessages } from '../context';

type View =
  | { name: 'tickets'; wasMoved?: boolean }
  | { name: 'cancel' }
  | { name: 'move'; activity: PublicActivity; slotId: string; participantCount: number };

/** A confirmed booking's tickets, and the steps that move or cancel it. */
export function ConfirmedBooking(props: ConfirmationProps): VNode {
  const { booking, onChange } = props;
  const messages = useMessages();
  const { moveCutoffHours, cancelCutoffHours } = useLocation();
  const [view, setView] = useState<View>({ name: 'tickets' });
  const showTickets = (): void => setView({ name: 'tickets' });

  if (view.name === 'cancel') {
    return <CancelBooking booking={booking} onCancelled={onChange} onBack={showTickets} />;
  }
  if (view.name === 'move') {
    return (
      <MoveBooking
        {...view}
        booking={booking}
        onMoved={(movedBooking) => {
          onChange(movedBooking);
          setView({ name: 'tickets', wasMoved: true });
        }}
        onBack={showTickets}
      />
    );
  }
  return (
    <Confirmation {...props} title={view.wasMoved ? messages.movedTitle : undefined}>
      {(moveCutoffHours !== null || cancelCutoffHours !== null) && (
        <ChangeOptions
          token={booking.token}
          onMove={(activity, options) => setView({ name: 'move', activity, ...options })}
          onCancel={() => setView({ name: 'cancel' })}
        />
      )}
    </Confirmation>
  );
}
