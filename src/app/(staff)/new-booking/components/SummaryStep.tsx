import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountRow,
  Avatar,
  Card,
  Column,
  FormTextField,
  FormToggle,
  ListRow,
  Section,
  TextButton,
} from '@/components';
import { DuplicateWarning } from '@/features/customer-form';
import { countParticipants, MIN_GROUP_SIZE } from '@/features/reservations';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import type { BookingValues } from '../useBookingForm';
import { BookingPromoCode } from './BookingPromoCode';
import { SlotSummary, type StepProps } from './SlotSummary';

type SummaryStepProps = StepProps & { onChangeParticipants(): void; onChangeCustomer(): void };

export function SummaryStep(props: SummaryStepProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { values, setFieldValue } = useFormikContext<BookingValues>();
  const { customer, quantities, awaitsQuote } = values;
  const isGroup = countParticipants(quantities) >= MIN_GROUP_SIZE;
  const offersQuote = useHasPermission('document.manage') && (isGroup || awaitsQuote);
  return (
    <>
      <Section
        title={t(customer ? 'booking.steps.customer' : 'booking.newCustomer')}
        action={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('booking.changeCustomer')}
            onPress={props.onChangeCustomer}
          />
        }
      >
        {customer ? (
          <ListRow
            leading={<Avatar name={customer.name} size={36} />}
            title={customer.name}
            subtitle={joinDetails(customer.phone, customer.email)}
          />
        ) : (
          <Column gap="sm">
            <FormTextField name="name" label={t('common.name')} kind="name" />
            <FormTextField name="phone" label={t('booking.phone')} kind="phone" />
            <FormTextField
              name="email"
              label={t('booking.email')}
              hint={t('booking.emailHint')}
              kind="email"
            />
            <DuplicateWarning
              actionLabel={t('customers.duplicate.use')}
              onSelect={(duplicate) => void setFieldValue('customer', duplicate)}
            />
          </Column>
        )}
      </Section>
      <SlotSummary slot={props.slot} onChangeSlot={props.onChangeSlot} />
      <Section
        title={joinDetails(t('booking.steps.participants'), isGroup && t('reservations.group'))}
        action={
          <TextButton
            label={t('common.change')}
            accessibilityLabel={t('booking.changeParticipants')}
            onPress={props.onChangeParticipants}
          />
        }
      >
        {props.quote?.lines
          .filter((line) => line.qty > 0)
          .map((line) => (
            <AmountRow
              key={line.ticketTypeId}
              label={`${line.qty} × ${line.label}`}
              value={formatMoney(line.totalCents)}
            />
          ))}
        <BookingPromoCode />
      </Section>
      <Card>
        {offersQuote && (
          <FormToggle
            name="awaitsQuote"
            label={t('documents.holdForQuote')}
            hint={t('documents.holdForQuoteHint')}
          />
        )}
        <FormTextField
          name="note"
          label={t('booking.note')}
          hint={t('booking.noteHint')}
          kind="multiline"
        />
      </Card>
    </>
  );
}
