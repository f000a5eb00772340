import type { VNode } from 'preact';

import { AmountRow, BookingSummary } from './BookingSummary';
import { PayBalanceButton } from './Confirmation';
import { GiftCardForm } from './GiftCardForm';
import type { PublicBooking } from '../api/types';
import { useResource } from '../api/useResource';
import { useWrite } from '../api/useWrite';
import { ErrorAlert, Message, Notice, ResourcePlaceholder } from '../components/feedback';
import {
  LATE_POLL_INTERVAL_MS,
  PayAction,
  PAYMENT_POLL_INTERVAL_MS,
} from '../components/PayAction';
import { Step, type StepName } from '../components/Step';
import { useMessages } from '../context';
import { ConfirmedBooking } from '../self-service/ConfirmedBooking';

type BookingStatusProps = {
  token: string;
  /** Present when the booking was just made in this widget, and absent on its private page. */
  flow?: {
    booking: PublicBooking;
    steps: StepName[];
    email: string;
    onEdit(): void;
    onRestart(): void;
  };
};

function getPollIntervalMs({ status }: PublicBooking): number | null {
  if (status === 'held') return PAYMENT_POLL_INTERVAL_MS;
  return status === 'expired' ? LATE_POLL_INTERVAL_MS : null;
}

/** Follows a booking from its payment to its tickets. */
export function BookingStatus({ token, flow }: BookingStatusProps): VNode {
  const messages = useMessages();
  const resource = useResource(`bookings/${token}`, {
    initialData: flow?.booking,
    getPollIntervalMs,
  });
  const release = useWrite<object, PublicBooking>(`bookings/${token}/release`, {
    // A payment that arrived first wins, and its tickets are shown.
    onSuccess: (booking) =>
      booking.status === 'confirmed' ? resource.setData(booking) : flow?.onEdit(),
  });
  const booking = resource.data;
  if (!booking) return <ResourcePlaceholder resource={resource} />;

  switch (booking.status) {
    case 'held':
      return (
        <Step
          progress={flow && { steps: flow.steps, current: 'payment' }}
          title={messages.paymentTitle}
          onBack={flow && (() => release.submit({}))}
        >
          <div className="columns">
            <BookingSummary booking={booking} />
            <div className="stack">
              <Notice icon="clock" text={messages.holdRemaining(booking.holdRemainingMin)} />
              <ErrorAlert error={release.error ?? resource.error} />
              <GiftCardForm token={token} onApplied={resource.setData} />
              {booking.payment ? (
                <PayAction payment={booking.payment} />
              ) : (
                <PayBalanceButton token={token} />
              )}
            </div>
          </div>
        </Step>
      );
    case 'confirmed':
      return (
        <ConfirmedBooking
          booking={booking}
          email={flow?.email}
          onChange={resource.setData}
          onRestart={flow?.onRestart}
        />
      );
    case 'pending':
      return (
        <div className="stack">
          <Message icon="clock" title={messages.pendingTitle} text={messages.pendingText} />
          <BookingSummary booking={booking} />
        </div>
      );
    case 'expired':
    case 'cancelled':
      return (
        <Message
          icon={booking.status === 'expired' ? 'clock' : 'cross'}
          title={messages[`${booking.status}Title`]}
          text={messages[`${booking.status}Text`]}
        >
          {booking.balanceCents < 0 && (
            <AmountRow label={messages.refundDue} amountCents={-booking.balanceCents} tone="due" />
          )}
          {flow && (
            <button type="button" className="button" onClick={flow.onEdit}>
              {messages.bookAgain}
            </button>
          )}
        </Message>
      );
  }
}
