import { useQuery } from '@tanstack/react-query';
import { FormikProvider } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type CustomerResponse, getCustomerOptions, type SlotResponse } from '@/api';
import {
  Button,
  Card,
  Column,
  Footer,
  PageHeader,
  ScrollPage,
  showToast,
  StepIndicator,
  Text,
} from '@/components';
import { spacing } from '@/constants/theme';
import { CustomerPicker, guessContactField } from '@/features/customer-picker';
import { QueryPlaceholder } from '@/features/data';
import { QuoteError, UNKNOWN_AMOUNT } from '@/features/pricing';
import { countParticipants } from '@/features/reservations';
import { DetailScreen, DiscardGuard } from '@/features/shell';
import { DayStrip, SlotPicker, useActivitiesQuery, useSlotsQuery } from '@/features/slots';
import { useFormatter, useToday } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';
import { useBackHandler } from '@/lib/useBackHandler';
import { playHapticFeedback } from '@/services/haptics';

import { ParticipantsStep } from './components/ParticipantsStep';
import { SummaryStep } from './components/SummaryStep';
import { useBookingForm } from './useBookingForm';
import { useBookingQuote } from './useBookingQuote';
import { usePromoQuote } from './usePromoQuote';

const STEPS = ['slot', 'participants', 'customer', 'summary'] as const;

type BookingStepsProps = PageProps<'NewBooking'> & { initialCustomer: CustomerResponse | null };

function BookingSteps({ navigation, route, initialCustomer }: BookingStepsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const [date, setDate] = useState(route.params?.date ?? today);
  const firstStep = route.params?.slotId ? 'participants' : 'slot';
  const [step, setStep] = useState<(typeof STEPS)[number]>(firstStep);
  const { form, submitAtTotal, isPending, refusalSheet, createdReservationId } = useBookingForm({
    slotId: route.params?.slotId ?? '',
    customer: initialCustomer,
  });
  const { slotId, quantities } = form.values;

  const slotsQuery = useSlotsQuery(date);
  const activitiesQuery = useActivitiesQuery();
  const slot = slotsQuery.data?.find(({ id }) => id === slotId);
  const activity = activitiesQuery.data?.find(({ id }) => id === slot?.activityId);
  const ticketTypes = activity?.ticketTypes.filter(({ archived }) => !archived) ?? [];
  const rates = ticketTypes.map(({ id, label }) => ({ ticketTypeId: id, label }));
  const pricing = useBookingQuote(form.values, ticketTypes);
  const { quote } = pricing;
  const promoPricing = usePromoQuote(form.values);
  const totalCents = (promoPricing.quote ?? quote)?.totalCents;
  const { currentQuote } = form.values.promoCode ? promoPricing : pricing;
  const participantCount = countParticipants(quantities);

  // After the render that lifts the discard guard.
  useEffect(() => {
    if (!createdReservationId) return;
    playHapticFeedback('success');
    showToast('success', t('booking.confirmed'));
    navigation.replace('Reservation', { reservationId: createdReservationId });
  }, [createdReservationId, navigation, t]);

  const previousStep = step === firstStep ? undefined : STEPS[STEPS.indexOf(step) - 1];
  const goBack = (): void => (previousStep ? setStep(previousStep) : navigation.goBack());
  useBackHandler(goBack, previousStep !== undefined);

  function selectSlot(selected: SlotResponse): void {
    const isSameActivity = activitiesQuery.data
      ?.find(({ id }) => id === selected.activityId)
      ?.ticketTypes.some(({ id }) => id in quantities);
    void form.setValues({
      ...form.values,
      slotId: selected.id,
      quantities: isSameActivity ? quantities : {},
    });
    setStep('participants');
  }

  function renderStep(): ReactElement {
    if (step === 'slot') {
      return (
        <>
          <Card>
            <DayStrip date={date} onChange={setDate} />
          </Card>
          <Card>
            <SlotPicker
              date={date}
              selectedSlotId={slotId}
              onSelect={selectSlot}
              onChangeDate={setDate}
            />
          </Card>
        </>
      );
    }
    if (!slot || !activity) return <QueryPlaceholder query={slot ? activitiesQuery : slotsQuery} />;
    const stepProps = { slot, rates, quote, onChangeSlot: () => setStep('slot') };
    if (step === 'participants') return <ParticipantsStep {...stepProps} />;
    if (step === 'summary') {
      return (
        <SummaryStep
          {...stepProps}
          onChangeParticipants={() => setStep('participants')}
          onChangeCustomer={() => setStep('customer')}
        />
      );
    }
    return (
      <Card>
        <CustomerPicker
          onSelect={(customer) => {
            void form.setFieldValue('customer', customer);
            setStep('summary');
          }}
          onCreate={(search) => {
            const typedValues = search ? { [guessContactField(search)]: search } : {};
            void form.setValues({ ...form.values, customer: null, ...typedValues });
            setStep('summary');
          }}
        />
      </Card>
    );
  }

  return (
    <DetailScreen title={t('booking.title')} onBack={goBack}>
      <PageHeader>
        <StepIndicator
          labels={STEPS.map((name) => t(`booking.steps.${name}`))}
          currentIndex={STEPS.indexOf(step)}
        />
      </PageHeader>
      <FormikProvider value={form}>
        <ScrollPage key={step}>
          {step !== 'slot' && pricing.isAwaited && pricing.error ? (
            <Card>
              <QuoteError state={pricing} />
            </Card>
          ) : null}
          {renderStep()}
        </ScrollPage>
      </FormikProvider>
      {(step === 'participants' || step === 'summary') && (
        <Footer>
          <Column gap="none">
            <Text variant="metadata">{t('reservations.people', { count: participantCount })}</Text>
            <Text variant="title" tabular>
              {totalCents === undefined ? UNKNOWN_AMOUNT : formatMoney(totalCents)}
            </Text>
          </Column>
          <Column grow style={styles.action}>
            {step === 'participants' ? (
              <Button
                label={t('common.continue')}
                disabled={participantCount === 0}
                onPress={() =>
                  setStep(form.values.customer || form.values.name ? 'summary' : 'customer')
                }
              />
            ) : (
              <Button
                label={t('booking.confirm')}
                disabled={!currentQuote}
                isBusy={isPending}
                requiresConnection
                onPress={() => currentQuote && submitAtTotal(currentQuote.totalCents)}
              />
            )}
          </Column>
        </Footer>
      )}
      {refusalSheet}
      <DiscardGuard hasUnsavedChanges={participantCount > 0 && !createdReservationId} />
    </DetailScreen>
  );
}

export function NewBookingPage(props: PageProps<'NewBooking'>): ReactElement {
  const { t } = useTranslation();
  const customerId = props.route.params?.customerId ?? '';
  const customerQuery = useQuery({
    ...getCustomerOptions({ path: { customer_id: customerId } }),
    enabled: customerId !== '',
  });
  if (customerId && !customerQuery.data) {
    return (
      <DetailScreen title={t('booking.title')}>
        <ScrollPage>
          <QueryPlaceholder query={customerQuery} />
        </ScrollPage>
      </DetailScreen>
    );
  }
  return <BookingSteps {...props} initialCustomer={customerQuery.data ?? null} />;
}

const styles = StyleSheet.create({
  action: { paddingLeft: spacing.lg },
});
