import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import type {
  BookingMove,
  PublicActivity,
  PublicBooking,
  PublicMovePreview,
  PublicSlot,
} from '../api/types';
import { useResource } from '../api/useResource';
import { useWrite } from '../api/useWrite';
import { AmountRow } from '../booking/BookingSummary';
import { DatePicker } from '../booking/DatePicker';
import { Alert, Notice, ResourcePlaceholder } from '../components/feedback';
import { Step } from '../components/Step';
import { useFormatter, useMessages } from '../context';
import { describeError } from '../locales';

type ConfirmMoveProps = {
  booking: PublicBooking;
  slot: PublicSlot;
  onMoved(booking: PublicBooking): void;
};

function ConfirmMove({ booking, slot, onMoved }: ConfirmMoveProps): VNode {
  const messages = useMessages();
  const { formatDate, formatMoney, formatTimeRange } = useFormatter();
  const path = `bookings/${booking.token}`;
  const resource = useResource<PublicMovePreview>(`${path}/move-preview?slotId=${slot.id}`);
  const move = useWrite<BookingMove, PublicBooking>(`${path}/move`, {
    onSuccess: onMoved,
    onError: ({ problem }) => {
      if (problem?.code === 'total_changed') resource.reload();
      return false;
    },
  });
  const error = move.error ?? resource.error;
  const alert = error && (
    <Alert
      text={
        error.problem?.code === 'capacity_exceeded'
          ? messages.placesTaken(0)
          : describeError(error, messages)
      }
    />
  );
  const preview = resource.data;
  if (!preview) return (error?.problem && alert) || <ResourcePlaceholder resource={resource} />;

  const { totalCents, differenceCents, balanceCents } = preview;
  const difference = formatMoney(Math.abs(differenceCents));
  return (
    <div className="columns">
      <div className="panel summary">
        <h3>{booking.activityName}</h3>
        <p className="sentence muted">
          <del>
            {formatDate(booking.businessDate, 'long')} · {formatTimeRange(booking)}
          </del>
        </p>
        <p className="sentence">
          <strong>
            {formatDate(slot.businessDate, 'long')} · {formatTimeRange(slot)}
          </strong>
        </p>
        <hr />
        <AmountRow label={messages.total} amountCents={totalCents} tone="total" />
        {booking.paidCents > 0 && (
          <AmountRow label={messages.paid} amountCents={booking.paidCents} tone="paid" />
        )}
        {balanceCents !== 0 && (
          <AmountRow
            label={balanceCents > 0 ? messages.dueOnSite : messages.refundDue}
            amountCents={Math.abs(balanceCents)}
            tone="due"
          />
        )}
      </div>
      <div className="stack">
        {differenceCents === 0 ? (
          <p>{messages.samePrice}</p>
        ) : (
          <Notice text={messages[differenceCents > 0 ? 'costsMore' : 'costsLess'](difference)} />
        )}
        {alert}
        <button
          type="button"
          className="button pinned"
          aria-busy={move.isPending}
          onClick={() => move.submit({ slotId: slot.id, expectedTotalCents: totalCents })}
        >
          {messages.confirmMove}
        </button>
      </div>
    </div>
  );
}

type MoveBookingProps = Omit<ConfirmMoveProps, 'slot'> & {
  activity: PublicActivity;
  slotId: string;
  participantCount: number;
  onBack(): void;
};

export function MoveBooking(props: MoveBookingProps): VNode {
  const { booking, activity } = props;
  const messages = useMessages();
  const [date, setDate] = useState(booking.businessDate);
  const [slot, setSlot] = useState<PublicSlot>();

  function getBlockedLabel({ id, status, availableCount }: PublicSlot): string | undefined {
    if (id === props.slotId) return messages.currentSlot;
    const isTooSmall = status === 'available' && availableCount < props.participantCount;
    return isTooSmall ? messages.placesLeft(availableCount) : undefined;
  }

  if (slot) {
    return (
      <Step title={messages.confirmMoveTitle} onBack={() => setSlot(undefined)}>
        <ConfirmMove booking={booking} slot={slot} onMoved={props.onMoved} />
      </Step>
    );
  }
  return (
    <Step title={messages.moveTitle} subtitle={activity.name} onBack={props.onBack}>
      <DatePicker
        activity={activity}
        calendarPath={`bookings/${booking.token}`}
        initialDate={date}
        getBlockedLabel={getBlockedLabel}
        onSelect={(selectedSlot) => {
          setDate(selectedSlot.businessDate);
          setSlot(selectedSlot);
        }}
      />
    </Step>
  );
}
