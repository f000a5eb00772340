import type { VNode } from 'preact';

import { Alert } from './feedback';
import { Icon } from './Icon';
import type { PublicPayment } from '../api/types';
import { useFormatter, useMessages } from '../context';

export const PAYMENT_POLL_INTERVAL_MS = 2000;
/** After the deadline, the provider can still confirm a payment that was under way. */
export const LATE_POLL_INTERVAL_MS = 10_000;

/** Pays in a new tab: the widget keeps its state in memory, and needs no cookie or storage. */
export function PayAction({ payment }: { payment: PublicPayment }): VNode {
  const messages = useMessages();
  const { formatMoney } = useFormatter();
  return (
    <>
      {payment.hasFailed && <Alert text={messages.paymentFailed} />}
      <a className="button pinned" href={payment.checkoutUrl} target="_blank" rel="noreferrer">
        <Icon name="lock" />
        {messages.pay(formatMoney(payment.amountCents))}
      </a>
      <p className="muted centered">{messages.paymentHint}</p>
    </>
  );
}
