import type { VNode } from 'preact';

import type { Quantities } from './selection';
import type { PublicActivity } from '../api/types';
import { Notice } from '../components/feedback';
import { Icon } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';

type ParticipantCountersProps = {
  activity: PublicActivity;
  availableCount: number;
  participantCount: number;
  quantities: Quantities;
  onChange(quantities: Quantities): void;
};

export function ParticipantCounters(props: ParticipantCountersProps): VNode {
  const { availableCount, quantities } = props;
  const messages = useMessages();
  const { maxParticipantCount } = useLocation();
  const { formatMoney } = useFormatter();
  const isAtLimit = props.participantCount >= Math.min(availableCount, maxParticipantCount);
  const limitText =
    availableCount < maxParticipantCount
      ? messages.placesLimit(availableCount)
      : messages.partyLimit(maxParticipantCount);

  // `aria-disabled` keeps the keyboard focus on a button that reaches its limit.
  return (
    <>
      {props.activity.ticketTypes.map(({ id, label, priceCents }) => {
        const qty = quantities[id] ?? 0;
        return (
          <div key={id} className="panel row counter" role="group" aria-label={label}>
            <div className="grow">
              <h3>{label}</h3>
              <p className="price">{priceCents > 0 ? formatMoney(priceCents) : messages.free}</p>
            </div>
            <button
              type="button"
              className="square filled"
              aria-label={messages.decrease(label)}
              aria-disabled={qty === 0}
              onClick={() => qty > 0 && props.onChange({ ...quantities, [id]: qty - 1 })}
            >
              <Icon name="minus" />
            </button>
            <output>{qty}</output>
            <button
              type="button"
              className="square filled"
              aria-label={messages.increase(label)}
              aria-disabled={isAtLimit}
              onClick={() => !isAtLimit && props.onChange({ ...quantities, [id]: qty + 1 })}
            >
              <Icon name="plus" />
            </button>
          </div>
        );
      })}
      {isAtLimit && <Notice text={limitText} />}
    </>
  );
}
