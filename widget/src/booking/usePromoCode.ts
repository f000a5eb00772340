import { useEffect, useState } from 'preact/hooks';

import type { RequestError } from '../api/client';
import type { LineQuantity, PromoQuoteRequest, PublicPromoQuote } from '../api/types';
import { useWrite } from '../api/useWrite';
import { useLocation } from '../context';

type Purchase = { slotId: string; lines: LineQuantity[]; totalCents: number };

export type PromoCodeState = {
  text: string;
  /** Set only while it answers the current purchase. */
  quote?: PublicPromoQuote;
  /** True when `text` holds a code that the server has not accepted for the current purchase. */
  isUnchecked: boolean;
  isPending: boolean;
  error?: RequestError;
  setText(text: string): void;
  checkCode(): void;
  /** Drops the quote of a code that the booking itself was refused for. */
  showRefusal(error: RequestError): void;
};

/**
 * Checks count towards the visitor's rate limit, so a code is sent only on request, and once more
 * when `purchase` has changed. `purchase` is undefined while it is being chosen.
 */
export function usePromoCode(purchase: Purchase | undefined): PromoCodeState {
  const [text, setText] = useState('');
  const [accepted, setAccepted] = useState<{ key?: string; quote: PublicPromoQuote }>();
  const [error, setError] = useState<RequestError>();
  const key = purchase && JSON.stringify(purchase);

  function showRefusal(refusal: RequestError | undefined): void {
    setAccepted(undefined);
    setError(refusal);
  }

  const check = useWrite<PromoQuoteRequest, PublicPromoQuote>(
    `locations/${useLocation().id}/promo-quotes`,
    {
      onSuccess: (quote) => setAccepted({ key, quote }),
      onError: (refusal) => {
        showRefusal(refusal);
        return true;
      },
    },
  );

  function checkCode(): void {
    if (!purchase || text.trim() === '') return;
    setError(undefined);
    check.submit({ promoCode: text, slotId: purchase.slotId, lines: purchase.lines });
  }

  const isOutdated = key !== undefined && accepted !== undefined && accepted.key !== key;
  useEffect(() => {
    if (isOutdated && !check.isPending) checkCode();
  });

  const quote = accepted?.key === key ? accepted?.quote : undefined;
  return {
    text,
    quote,
    isUnchecked: text.trim() !== '' && !quote,
    isPending: check.isPending,
    error,
    setText: (newText) => {
      setText(newText);
      showRefusal(undefined);
    },
    checkCode,
    showRefusal,
  };
}
