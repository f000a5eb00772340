import type { VNode } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';

import type { PromoCodeState } from './usePromoCode';
import { Field } from '../components/Field';
import { Icon } from '../components/Icon';
import { useFormatter, useMessages } from '../context';
import { describeError } from '../locales';

/** Sits inside the booking's form, which checks a typed code before it books. */
export function PromoCodeForm({ promo }: { promo: PromoCodeState }): VNode {
  const { text, quote, error } = promo;
  const messages = useMessages();
  const { formatDate } = useFormatter();
  const [isOpen, setIsOpen] = useState(text !== '');
  const detailsRef = useRef<HTMLDetailsElement>(null);
  useEffect(() => {
    if (!error) return;
    detailsRef.current?.querySelector('input')?.focus();
    // Keeps the button under the field clear of the floating total.
    detailsRef.current?.scrollIntoView({ block: 'center' });
  }, [error]);

  const removeButton = (
    <button type="button" className="button secondary" onClick={() => promo.setText('')}>
      {messages.removePromoCode}
    </button>
  );
  if (quote) {
    return (
      <div className="panel stack">
        <p className="row promo-applied" role="status">
          <Icon name="check" />
          {messages.promoCodeApplied(quote.promoCode)}
        </p>
        {removeButton}
      </div>
    );
  }

  const startsOn = error?.problem?.values.startsOn;
  const errorText =
    typeof startsOn === 'string'
      ? messages.promoCodeValidFrom(formatDate(startsOn, 'full'))
      : error && describeError(error, messages);

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== 'Enter') return;
    event.preventDefault();
    promo.checkCode();
  }

  return (
    <details
      ref={detailsRef}
      className="panel"
      open={isOpen || error !== undefined}
      onToggle={(event) => setIsOpen(event.currentTarget.open)}
    >
      <summary className="row">
        <Icon name="ticket" />
        <span className="grow">{messages.usePromoCode}</span>
        <Icon name="right" />
      </summary>
      <div className="stack">
        <Field
          name="promo-code"
          label={messages.promoCode}
          autoComplete="off"
          autoCapitalize="characters"
          value={text}
          error={errorText}
          onChange={promo.setText}
          onKeyDown={handleKeyDown}
        />
        {error?.problem ? (
          removeButton
        ) : (
          <button
            type="button"
            className="button secondary"
            disabled={!promo.isUnchecked}
            aria-busy={promo.isPending}
            onClick={promo.checkCode}
          >
            {messages.apply}
          </button>
        )}
      </div>
    </details>
  );
}
