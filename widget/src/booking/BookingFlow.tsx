import type { VNode } from 'preact';
import { useState } from 'preact/hooks';

import { ActivityList } from './ActivityList';
import { BookingStatus } from './BookingStatus';
import { BookingSummary } from './BookingSummary';
import { DatePicker } from './DatePicker';
import { ParticipantCounters } from './ParticipantCounters';
import { PromoCodeForm } from './PromoCodeForm';
import { listLines, type Quantities, summarizeSelection } from './selection';
import { usePriceQuote } from './usePriceQuote';
import { usePromoCode } from './usePromoCode';
import type { RequestError } from '../api/client';
import type { BookingCreate, PublicActivity, PublicBooking, PublicSlot } from '../api/types';
import { useWrite } from '../api/useWrite';
import {
  ContactFields,
  type ContactProps,
  isContactValid,
  toBuyer,
} from '../components/ContactFields';
import { ErrorAlert, Notice } from '../components/feedback';
import { Form, SubmitButton } from '../components/Form';
import { Step, type StepName, TotalBar } from '../components/Step';
import { useFormatter, useLanguage, useLocation, useMessages } from '../context';
import { BookingTerms } from '../self-service/BookingTerms';

type BookingFlowProps = ContactProps & { initialActivityId?: string; onBuyGiftCard(): void };

/** Holds everything that the visitor chose or typed, so that no refusal or failure loses it. */
export function BookingFlow(props: BookingFlowProps): VNode {
  const messages = useMessages();
  const language = useLanguage();
  const location = useLocation();
  const { formatDate, formatTimeRange } = useFormatter();
  const [activity, setActivity] = useState(
    location.activities.find(({ id }) => id === props.initialActivityId),
  );
  const [step, setStep] = useState<StepName>(activity ? 'date' : 'activity');
  const [slot, setSlot] = useState<PublicSlot>();
  const [quantities, setQuantities] = useState<Quantities>({});
  const [refusal, setRefusal] = useState<RequestError>();
  const [booking, setBooking] = useState<PublicBooking>();
  const lines = activity ? listLines(activity, quantities) : [];
  const pricing = usePriceQuote(slot && { slotId: slot.id, lines });
  const { quote } = pricing;
  const promo = usePromoCode(
    step === 'details' && slot && quote
      ? { slotId: slot.id, lines, totalCents: quote.totalCents }
      : undefined,
  );

  function showStep(nextStep: StepName, nextRefusal?: RequestError): void {
    setStep(nextStep);
    setRefusal(nextRefusal);
    setBooking(undefined);
  }

  /** Returns to the step at which the visitor can resolve the refusal. */
  function handleRefusal(error: RequestError): boolean {
    const { code = '', values } = error.problem ?? {};
    if (code === 'total_changed') {
      pricing.reload();
      promo.checkCode();
    }
    if (code.startsWith('promo_code_')) {
      promo.showRefusal(error);
      return true;
    }
    if (!slot || !['capacity_exceeded', 'slot_closed', 'booking_too_late'].includes(code)) {
      return false;
    }
    const availableCount = Number(values?.availableCount ?? 0);
    setSlot({ ...slot, availableCount });
    showStep(availableCount > 0 ? 'participants' : 'date', error);
    return true;
  }

  const creation = useWrite<BookingCreate, PublicBooking>(`locations/${location.id}/bookings`, {
    onSuccess: setBooking,
    onError: handleRefusal,
  });

  function selectActivity(nextActivity: PublicActivity): void {
    if (nextActivity !== activity) setSlot(undefined);
    setActivity(nextActivity);
    showStep('date');
  }

  const steps: StepName[] = ['activity', 'date', 'participants', 'details'];
  if (location.paysOnline) steps.push('payment');
  const progress = { steps, current: step };

  if (booking) {
    return (
      <BookingStatus
        token={booking.token}
        flow={{
          booking,
          steps,
          email: props.contact.email,
          onEdit: () => showStep('details'),
          onRestart: () => {
            setQuantities({});
            promo.setText('');
            showStep('activity');
          },
        }}
      />
    );
  }

  if (step === 'activity' || !activity) {
    return (
      <Step progress={progress} title={messages.activityTitle}>
        <ActivityList onSelect={selectActivity} onBuyGiftCard={props.onBuyGiftCard} />
      </Step>
    );
  }

  if (step === 'date' || !slot) {
    return (
      <Step
        progress={progress}
        title={messages.dateTitle}
        subtitle={activity.name}
        onBack={() => showStep('activity')}
      >
        <ErrorAlert error={refusal} />
        <DatePicker
          activity={activity}
          initialDate={slot?.businessDate ?? activity.nextAvailableDate}
          onSelect={(nextSlot) => {
            setSlot(nextSlot);
            showStep('participants');
          }}
        />
      </Step>
    );
  }

  const participantCount = lines.reduce((sum, line) => sum + line.qty, 0);
  const countLabel = messages.ticketCount(participantCount);

  if (step === 'participants' || !quote) {
    return (
      <Step
        progress={progress}
        title={messages.participantsTitle}
        subtitle={`${activity.name} · ${formatDate(slot.businessDate, 'short')} · ${formatTimeRange(slot)}`}
        onBack={() => showStep('date')}
      >
        {participantCount > slot.availableCount && <ErrorAlert error={refusal} />}
        <ParticipantCounters
          activity={activity}
          quote={quote}
          availableCount={slot.availableCount}
          minPartySize={slot.minPartySize}
          participantCount={participantCount}
          quantities={quantities}
          onChange={setQuantities}
        />
        <TotalBar label={countLabel} totalCents={quote?.totalCents} error={pricing.error}>
          {pricing.error ? (
            <button type="button" className="button" onClick={pricing.reload}>
              {messages.retry}
            </button>
          ) : (
            <button
              type="button"
              className="button"
              disabled={
                !pricing.isCurrent ||
                participantCount < slot.minPartySize ||
                participantCount > slot.availableCount
              }
              onClick={() => showStep('details')}
            >
              {messages.continue}
            </button>
          )}
        </TotalBar>
      </Step>
    );
  }

  const selection = summarizeSelection(activity, slot, quote, promo.quote);
  const hasAmountDue = selection.totalCents > 0;
  const body = {
    slotId: slot.id,
    lines: lines.filter(({ qty }) => qty > 0),
    expectedTotalCents: selection.totalCents,
    promoCode: promo.quote?.promoCode,
    buyer: toBuyer(props.contact, language),
  };
  return (
    <Step progress={progress} title={messages.detailsTitle} onBack={() => showStep('participants')}>
      <Form
        isValid={isContactValid(props.contact, location)}
        onSubmit={() => (promo.isUnchecked ? promo.checkCode() : creation.submit(body))}
      >
        {(showsErrors) => (
          <>
            <div className="columns">
              <ContactFields {...props} showsErrors={showsErrors} />
              <div className="stack">
                <BookingSummary booking={selection} />
                {location.hasLivePromoCode && quote.totalCents > 0 && (
                  <PromoCodeForm promo={promo} />
                )}
                {hasAmountDue && !location.paysOnline && <Notice text={messages.payOnSite} />}
                <BookingTerms />
              </div>
            </div>
            <TotalBar label={countLabel} totalCents={selection.totalCents} error={creation.error}>
              <SubmitButton
                label={
                  hasAmountDue && location.paysOnline ? messages.continue : messages.confirmBooking
                }
                isBusy={creation.isPending || promo.isPending}
              />
            </TotalBar>
          </>
        )}
      </Form>
    </Step>
  );
}
