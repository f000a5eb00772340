import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import { GiftCardPreview } from './GiftCardPreview';
import { OrderStatus } from './OrderStatus';
import type { GiftCardOrderCreate, PublicGiftCardOrder } from '../api/types';
import { useWrite } from '../api/useWrite';
import {
  ContactFields,
  type ContactProps,
  isContactValid,
  toBuyer,
} from '../components/ContactFields';
import { Field } from '../components/Field';
import { Form, SubmitButton } from '../components/Form';
import { Step, type StepName, TotalBar } from '../components/Step';
import { useFormatter, useLanguage, useLocation, useMessages } from '../context';
import { parseMoney } from '../lib/formatter';

const STEPS: StepName[] = ['amount', 'details', 'payment'];
const SUGGESTED_EUROS = [25, 50, 100];

export function GiftCardFlow(props: ContactProps & { onExit(): void }): VNode {
  const messages = useMessages();
  const language = useLanguage();
  const location = useLocation();
  const { formatMoney } = useFormatter();
  const [step, setStep] = useState<StepName>('amount');
  const [amountText, setAmountText] = useState('50');
  const [recipientName, setRecipientName] = useState('');
  const [message, setMessage] = useState('');
  const [order, setOrder] = useState<PublicGiftCardOrder>();
  const creation = useWrite<GiftCardOrderCreate, PublicGiftCardOrder>(
    `locations/${location.id}/gift-card-orders`,
    { onSuccess: setOrder },
  );

  if (order) {
    const flow = { order, steps: STEPS, onEdit: () => setOrder(undefined), onExit: props.onExit };
    return <OrderStatus token={order.token} flow={flow} />;
  }

  const { minCents = 0, maxCents = 0 } = location.giftCardLimits ?? {};
  const amountCents = parseMoney(amountText) ?? 0;
  const isAmountValid = amountCents >= minCents && amountCents <= maxCents;
  const isAmountStep = step === 'amount';
  const buyer = toBuyer(props.contact, language);

  function renderAmountFields(showsErrors: boolean): VNode {
    const amountError = messages.amountError(formatMoney(minCents), formatMoney(maxCents));
    return (
      <div className="stack">
        <div className="choices">
          {SUGGESTED_EUROS.map((euros) => (
            <button
              key={euros}
              type="button"
              className="choice"
              aria-pressed={amountCents === euros * 100}
              onClick={() => setAmountText(String(euros))}
            >
              <strong>{formatMoney(euros * 100)}</strong>
            </button>
          ))}
        </div>
        <Field
          name="amount"
          label={messages.amount}
          inputMode="decimal"
          value={amountText}
          error={showsErrors && !isAmountValid && amountError}
          onChange={setAmountText}
        />
        <Field
          name="recipient"
          label={messages.recipientName}
          value={recipientName}
          onChange={setRecipientName}
        />
        <Field name="message" label={messages.giftMessage} value={message} onChange={setMessage} />
      </div>
    );
  }

  return (
    <Step
      progress={{ steps: STEPS, current: step }}
      title={isAmountStep ? messages.giftCardTitle : messages.detailsTitle}
      onBack={isAmountStep ? props.onExit : () => setStep('amount')}
    >
      <Form
        key={step}
        isValid={isAmountStep ? isAmountValid : isContactValid(props.contact, location)}
        onSubmit={() =>
          isAmountStep
            ? setStep('details')
            : creation.submit({ amountCents, recipientName, message, buyer })
        }
      >
        {(showsErrors) => (
          <>
            <div className="columns">
              {isAmountStep ? (
                renderAmountFields(showsErrors)
              ) : (
                <ContactFields {...props} showsErrors={showsErrors} />
              )}
              <GiftCardPreview amountCents={amountCents} lines={[recipientName, message]} />
            </div>
            <TotalBar label={messages.giftCard} totalCents={amountCents} error={creation.error}>
              <SubmitButton label={messages.continue} isBusy={creation.isPending} />
            </TotalBar>
          </>
        )}
      </Form>
    </Step>
  );
}
