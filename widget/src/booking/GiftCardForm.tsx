import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import type { GiftCardRedemption, PublicBooking } from '../api/types';
import { useWrite } from '../api/useWrite';
import { ErrorAlert } from '../components/feedback';
import { Field } from '../components/Field';
import { Form, SubmitButton } from '../components/Form';
import { Icon } from '../components/Icon';
import { useMessages } from '../context';

type GiftCardFormProps = { token: string; onApplied(booking: PublicBooking): void };

export function GiftCardForm({ token, onApplied }: GiftCardFormProps): VNode {
  const messages = useMessages();
  const [code, setCode] = useState('');
  const redemption = useWrite<GiftCardRedemption, PublicBooking>(`bookings/${token}/gift-card`, {
    onSuccess: (booking) => {
      setCode('');
      onApplied(booking);
    },
  });
  const isValid = code.trim() !== '';
  return (
    <details className="panel">
      <summary className="row">
        <Icon name="gift" />
        <span className="grow">{messages.useGiftCard}</span>
        <Icon name="right" />
      </summary>
      <Form isValid={isValid} onSubmit={() => redemption.submit({ code })}>
        {(showsErrors) => (
          <>
            <Field
              name="gift-card-code"
              label={messages.giftCardCode}
              autoComplete="off"
              autoCapitalize="characters"
              value={code}
              error={showsErrors && !isValid && messages.giftCardCodeError}
              onChange={setCode}
            />
            <ErrorAlert error={redemption.error} />
            <SubmitButton label={messages.apply} isBusy={redemption.isPending} />
          </>
        )}
      </Form>
    </details>
  );
}
