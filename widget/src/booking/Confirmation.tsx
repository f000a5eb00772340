import type { ComponentChildren, VNode } from 'preact';

import { BookingSummary } from './BookingSummary';
import { GiftCardForm } from './GiftCardForm';
import type { PublicBooking, PublicPayment } from '../api/types';
import { useWrite } from '../api/useWrite';
import { ErrorAlert, Message } from '../components/feedback';
import { Icon } from '../components/Icon';
import { useLocation, useMessages, usePublicUrl } from '../context';
import { formatCode } from '../lib/formatter';

export type ConfirmationProps = {
  booking: PublicBooking;
  email?: string;
  onChange(booking: PublicBooking): void;
  onRestart?(): void;
};

export function PayBalanceButton({ token }: { token: string }): VNode {
  const messages = useMessages();
  const linkCreation = useWrite<object, PublicPayment>(`bookings/${token}/payment-link`, {
    onSuccess: ({ checkoutUrl }) => window.location.assign(checkoutUrl),
  });
  return (
    <>
      <ErrorAlert error={linkCreation.error} />
      <button
        type="button"
        className="button"
        aria-busy={linkCreation.isPending}
        onClick={() => linkCreation.submit({})}
      >
        <Icon name="lock" />
        {messages.payBalance}
      </button>
    </>
  );
}

export function Confirmation(
  props: ConfirmationProps & { title?: string; children: ComponentChildren },
): VNode {
  const { booking, email, onChange, onRestart } = props;
  const messages = useMessages();
  const location = useLocation();
  const bookingUrl = usePublicUrl()(`bookings/${booking.token}`);
  return (
    <div className="stack">
      <Message
        icon="check"
        tone="success"
        title={props.title ?? messages.confirmedTitle}
        text={[messages.confirmedText, email && messages.ticketsMailed(email)].join(' ')}
      />
      <div className="columns">
        <div className="stack">
          <BookingSummary booking={booking} />
          {booking.balanceCents > 0 && (
            <>
              {location.hasPaymentProvider && <PayBalanceButton token={booking.token} />}
              <GiftCardForm token={booking.token} onApplied={onChange} />
            </>
          )}
          <a className="button secondary" href={`${bookingUrl}/tickets.pdf`}>
            <Icon name="download" />
            {messages.downloadTickets}
          </a>
          <a className="button secondary" href={`${bookingUrl}/calendar.ics`}>
            <Icon name="calendar" />
            {messages.addToCalendar}
          </a>
          {props.children}
        </div>
        <ul className="stack">
          {booking.tickets.map(({ id, code, label, status }) => (
            <li key={id} className={`panel row ticket ${status}`}>
              <img src={`${bookingUrl}/tickets/${id}/qr-code.svg`} alt="" loading="lazy" />
              <div className="grow">
                <h3>{label}</h3>
                <p className="muted">{formatCode(code)}</p>
                {status === 'used' && <p className="price">{messages.ticketUsed}</p>}
              </div>
            </li>
          ))}
        </ul>
      </div>
      <p className="muted centered">
        {[location.name, ...location.address.split('\n')].filter(Boolean).join(', ')}
      </p>
      {onRestart && (
        <button type="button" className="button plain" onClick={onRestart}>
          {messages.bookAnother}
        </button>
      )}
    </div>
  );
}
