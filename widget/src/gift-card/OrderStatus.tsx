import type { VNode } from 'preact';

import { GiftCardPreview } from './GiftCardPreview';
import type { PublicGiftCardOrder } from '../api/types';
import { useResource } from '../api/useResource';
import { ErrorAlert, Message, ResourcePlaceholder } from '../components/feedback';
import { Icon } from '../components/Icon';
import {
  LATE_POLL_INTERVAL_MS,
  PayAction,
  PAYMENT_POLL_INTERVAL_MS,
} from '../components/PayAction';
import { Step, type StepName } from '../components/Step';
import { useFormatter, useMessages, usePublicUrl } from '../context';
import { formatCode } from '../lib/formatter';

type OrderStatusProps = {
  token: string;
  /** Present when the order was just made in this widget, and absent on its private page. */
  flow?: { order: PublicGiftCardOrder; steps: StepName[]; onEdit(): void; onExit(): void };
};

function getPollIntervalMs({ giftCard, payment }: PublicGiftCardOrder): number | null {
  if (giftCard) return null;
  return payment ? PAYMENT_POLL_INTERVAL_MS : LATE_POLL_INTERVAL_MS;
}

/** Follows a gift card order from its payment to its code. */
export function OrderStatus({ token, flow }: OrderStatusProps): VNode {
  const messages = useMessages();
  const { formatDate } = useFormatter();
  const path = `gift-card-orders/${token}`;
  const pdfUrl = usePublicUrl()(`${path}/gift-card.pdf`);
  const resource = useResource(path, { initialData: flow?.order, getPollIntervalMs });
  if (!resource.data) return <ResourcePlaceholder resource={resource} />;
  const { amountCents, giftCard, payment } = resource.data;

  if (giftCard) {
    const validity = messages.validUntil(formatDate(giftCard.expiresOn, 'full'));
    return (
      <Message
        icon="check"
        tone="success"
        title={messages.giftCardReadyTitle}
        text={messages.giftCardReadyText}
      >
        <GiftCardPreview amountCents={amountCents} lines={[formatCode(giftCard.code), validity]} />
        <a className="button" href={pdfUrl}>
          <Icon name="download" />
          {messages.downloadGiftCard}
        </a>
        {flow && (
          <button type="button" className="button plain" onClick={flow.onExit}>
            {messages.done}
          </button>
        )}
      </Message>
    );
  }

  if (!payment) {
    return (
      <Message icon="clock" title={messages.expiredTitle} text={messages.orderExpiredText}>
        {flow && (
          <button type="button" className="button" onClick={flow.onEdit}>
            {messages.retry}
          </button>
        )}
      </Message>
    );
  }

  return (
    <Step
      progress={flow && { steps: flow.steps, current: 'payment' }}
      title={messages.paymentTitle}
      onBack={flow?.onEdit}
    >
      <div className="columns">
        <GiftCardPreview amountCents={amountCents} lines={[]} />
        <div className="stack">
          <ErrorAlert error={resource.error} />
          <PayAction payment={payment} />
        </div>
      </div>
    </Step>
  );
}
