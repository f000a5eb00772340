import type { VNode } from 'preact';

import type { PromoQuote, PublicBooking } from '../api/types';
import { useFormatter, useMessages } from '../context';

export type Summary = Pick<
  PublicBooking,
  'activityName' | 'businessDate' | 'startsAt' | 'endsAt' | 'lines' | 'totalCents'
> &
  Partial<Pick<PublicBooking, 'ref' | 'status' | 'paidCents' | 'depositCents' | 'keepsDeposit'>> & {
    /** Set before booking, when the lines do not carry the discount yet. */
    promoQuote?: PromoQuote;
  };

export function AmountRow(props: { label: string; amountCents: number; tone?: string }): VNode {
  const { formatMoney } = useFormatter();
  return (
    <p className={`amount row ${props.tone ?? ''}`}>
      <span className="grow">{props.label}</span>
      <strong>{formatMoney(props.amountCents)}</strong>
    </p>
  );
}

export function BookingHeading({ booking }: { booking: Summary }): VNode {
  const messages = useMessages();
  const { formatDate, formatTimeRange } = useFormatter();
  return (
    <>
      <h3>{booking.activityName}</h3>
      <p className="sentence">
        {formatDate(booking.businessDate, 'full')} · {formatTimeRange(booking)}
      </p>
      {booking.ref && <p className="muted">{messages.reference(booking.ref)}</p>}
    </>
  );
}

/** What is still owed: with a deposit, the part to pay now and the part to pay on site. */
function BalanceRows({ booking }: { booking: Summary }): VNode | null {
  const { totalCents, paidCents = 0, depositCents, status } = booking;
  const messages = useMessages();
  const balanceCents = totalCents - paidCents;
  if (depositCents && depositCents < totalCents && status !== 'confirmed') {
    return (
      <>
        <AmountRow label={messages.depositDue} amountCents={depositCents - paidCents} tone="due" />
        <AmountRow label={messages.dueOnSite} amountCents={totalCents - depositCents} />
      </>
    );
  }
  if (!status || balanceCents === 0) return null;
  const dueLabel =
    depositCents && status === 'confirmed' ? messages.dueOnSite : messages.balanceDue;
  return (
    <AmountRow
      label={balanceCents > 0 ? dueLabel : messages.refundDue}
      amountCents={Math.abs(balanceCents)}
      tone="due"
    />
  );
}

export function BookingSummary({ booking }: { booking: Summary }): VNode {
  const { lines, paidCents = 0, depositCents, keepsDeposit } = booking;
  const { promoCode, discountCents } = booking.promoQuote ?? {
    promoCode: lines.find((line) => line.promoCents > 0)?.promoCode,
    discountCents: lines.reduce((sum, line) => sum + line.promoCents, 0),
  };
  const messages = useMessages();
  const { formatMoney } = useFormatter();
  return (
    <div className="panel summary">
      <BookingHeading booking={booking} />
      <hr />
      {lines.map(({ label, qty, totalCents, promoCents }, index) => (
        <AmountRow key={index} label={`${qty} × ${label}`} amountCents={totalCents + promoCents} />
      ))}
      {promoCode && (
        <AmountRow
          label={messages.namedPromoCode(promoCode)}
          amountCents={-discountCents}
          tone="paid"
        />
      )}
      <AmountRow label={messages.total} amountCents={booking.totalCents} tone="total" />
      {paidCents > 0 && <AmountRow label={messages.paid} amountCents={paidCents} tone="paid" />}
      <BalanceRows booking={booking} />
      {keepsDeposit && depositCents && (
        <p className="muted">{messages.keepsDeposit(formatMoney(depositCents))}</p>
      )}
    </div>
  );
}
