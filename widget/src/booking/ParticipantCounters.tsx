import type { VNode } from 'preact';

import type { Quantities } from './selection';
import type { PriceQuote, PublicActivity } from '../api/types';
import { Notice } from '../components/feedback';
import { Icon } from '../components/Icon';
import { useFormatter, useLocation, useMessages } from '../context';
import { UNKNOWN_AMOUNT } from '../lib/formatter';

type ParticipantCountersProps = {
  activity: PublicActivity;
  quote: PriceQuote | undefined;
  availableCount: number;
  minPartySize: number;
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

  function formatUnitPrice(ticketTypeId: string): string {
    const line = props.quote?.lines.find((candidate) => candidate.ticketTypeId === ticketTypeId);
    if (!line) return UNKNOWN_AMOUNT;
    return line.unitCents > 0 ? formatMoney(line.unitCents) : messages.free;
  }

  // `aria-disabled` keeps the keyboard focus on a button that reaches its limit.
  return (
    <>
      {props.activity.ticketTypes.map(({ id, label }) => {
        const qty = quantities[id] ?? 0;
        return (
          <div key={id} className="panel row counter" role="group" aria-label={label}>
            <div className="grow">
              <h3>{label}</h3>
              <p className="price">{formatUnitPrice(id)}</p>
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
      {props.activity.isPrivate && availableCount <= maxParticipantCount ? (
        <Notice text={messages.privateParty(props.minPartySize, availableCount)} />
      ) : (
        <>
          {props.participantCount < props.minPartySize && props.minPartySize > 1 && (
            <Notice text={messages.partyMinimum(props.minPartySize)} />
          )}
          {isAtLimit && <Notice text={limitText} />}
        </>
      )}
    </>
  );
}
