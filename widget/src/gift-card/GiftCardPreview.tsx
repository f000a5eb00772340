import type { VNode } from 'preact';

import { Icon } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';

export function GiftCardPreview(props: { amountCents: number; lines: string[] }): VNode {
  const messages = useMessages();
  const { formatMoney } = useFormatter();
  return (
    <div className="gift-card">
      <p className="row">
        <Icon name="gift" />
        <b>
          {messages.giftCard} · {useLocation().name}
        </b>
      </p>
      <strong>{formatMoney(props.amountCents)}</strong>
      {props.lines.map((line, index) => (
        <p key={index}>{line}</p>
      ))}
    </div>
  );
}
