import type { VNode } from 'preact';

import type { BookingCancellation, PublicBooking, SelfServiceOptions } from '../api/types';
import { useResource } from '../api/useResource';
import { useWrite } from '../api/useWrite';
import { AmountRow, BookingHeading } from '../booking/BookingSummary';
import { ErrorAlert, ResourcePlaceholder } from '../components/feedback';
import { Step } from '../components/Step';
import { useMessages } from '../context';

type CancelBookingProps = {
  booking: PublicBooking;
  onCancelled(booking: PublicBooking): void;
  onBack(): void;
};

export function CancelBooking({ booking, onCancelled, onBack }: CancelBookingProps): VNode {
  const messages = useMessages();
  const path = `bookings/${booking.token}`;
  const resource = useResource<SelfServiceOptions>(`${path}/options`);
  const cancellation = useWrite<BookingCancellation, PublicBooking>(`${path}/cancel`, {
    onSuccess: onCancelled,
    onError: ({ problem }) => {
      if (problem?.code === 'refund_amount_changed') resource.reload();
      return false;
    },
  });

  function renderTerms({ keptCents, refundCents }: SelfServiceOptions): VNode {
    const paidCents = keptCents + refundCents;
    const outcome = refundCents > 0 ? 'refund' : keptCents > 0 ? 'kept' : 'unpaid';
    return (
      <div className="columns">
        <div className="panel summary">
          <BookingHeading booking={booking} />
          {paidCents > 0 && (
            <>
              <hr />
              <AmountRow label={messages.paid} amountCents={paidCents} tone="paid" />
              {keptCents > 0 && <AmountRow label={messages.keptDeposit} amountCents={-keptCents} />}
              <AmountRow label={messages.refundDue} amountCents={refundCents} tone="due" />
            </>
          )}
        </div>
        <div className="stack">
          <p>
            {messages.cancelOutcomes[outcome]} {messages.cancelWarning}
          </p>
          <ErrorAlert error={cancellation.error} />
          <button
            type="button"
            className="button danger"
            aria-busy={cancellation.isPending}
            onClick={() => cancellation.submit({ expectedRefundCents: refundCents })}
          >
            {messages.confirmCancel}
          </button>
          <button type="button" className="button secondary" onClick={onBack}>
            {messages.keepBooking}
          </button>
        </div>
      </div>
    );
  }

  return (
    <Step title={messages.cancelTitle} onBack={onBack}>
      {resource.data ? renderTerms(resource.data) : <ResourcePlaceholder resource={resource} />}
    </Step>
  );
}
