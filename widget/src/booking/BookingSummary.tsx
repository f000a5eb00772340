import type { VNode } from 'preact';

import type { PublicBooking } from '../api/types';
import { useFormatter, useMessages } from '../context';

export type Summary = Pick<
  PublicBooking,
  'activityName' | 'businessDate' | 'startsAt' | 'endsAt' | 'lines' | 'totalCents'
> &
  Partial<Pick<PublicBooking, 'ref' | 'paidCents' | 'balanceCents'>>;

export function AmountRow(props: { label: string; amountCents: number; tone?: string }): VNode {
  const { formatMoney } = useFormatter();
  return (
    <p className={`amount row ${props.tone ?? ''}`}>
      <span className="grow">{props.label}</span>
      <strong>{formatMoney(props.amountCents)}</strong>
    </p>
  );
}

export function BookingSummary({ booking }: { booking: Summary }): VNode {
  const { paidCents = 0, balanceCents = 0 } = booking;
  const messages = useMessages();
  const { formatDate, formatTimeRange } = useFormatter();
  return (
    <div className="panel summary">
      <h3>{booking.activityName}</h3>
      <p className="sentence">
        {formatDate(booking.businessDate, 'full')} · {formatTimeRange(booking)}
      </p>
      {booking.ref && <p className="muted">{messages.reference(booking.ref)}</p>}
      <hr />
      {booking.lines.map(({ label, qty, totalCents }, index) => (
        <AmountRow key={index} label={`${qty} × ${label}`} amountCents={totalCents} />
      ))}
      <AmountRow label={messages.total} amountCents={booking.totalCents} tone="total" />
      {paidCents > 0 && <AmountRow label={messages.paid} amountCents={paidCents} tone="paid" />}
      {balanceCents !== 0 && (
        <AmountRow
          label={balanceCents > 0 ? messages.balanceDue : messages.refundDue}
          amountCents={Math.abs(balanceCents)}
          tone="due"
        />
      )}
    </div>
  );
}
