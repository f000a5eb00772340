import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { sdk } from '@/api';
import { describeError, getProblem } from '@/api/errors';
import { Notice } from '@/components';
import { QuoteError } from '@/features/pricing';
import { PromoCodeField, PromoCodeSheet } from '@/features/promo-codes';

import type { BookingValues } from '../useBookingForm';
import { toPromoQuoteRequest, usePromoQuote } from '../usePromoQuote';

export function BookingPromoCode(): ReactElement {
  const { values, setFieldValue } = useFormikContext<BookingValues>();
  const [isEntering, setIsEntering] = useState(false);
  const state = usePromoQuote(values);
  const isRefused = getProblem(state.error) !== undefined;
  const setCode = (code: string | null): void => void setFieldValue('promoCode', code);
  return (
    <>
      <PromoCodeField
        code={values.promoCode}
        discountCents={isRefused ? undefined : state.quote?.discountCents}
        onAdd={() => setIsEntering(true)}
        onRemove={() => setCode(null)}
      />
      {isRefused ? (
        <Notice variant="error" message={describeError(state.error)} />
      ) : (
        <QuoteError state={state} />
      )}
      {isEntering && (
        <PromoCodeSheet
          checkCode={(text) =>
            sdk.createPromoQuote({ body: toPromoQuoteRequest(values, text), throwOnError: true })
          }
          onApply={setCode}
          onClose={() => setIsEntering(false)}
        />
      )}
    </>
  );
}
