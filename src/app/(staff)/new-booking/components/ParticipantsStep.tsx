import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Section } from '@/components';
import { countParticipants, MIN_GROUP_SIZE, ParticipantCounters } from '@/features/reservations';
import { describePartyRange, findBookingWarning } from '@/features/slots';

import type { BookingValues } from '../useBookingForm';
import { SlotSummary, type StepProps } from './SlotSummary';

export function ParticipantsStep({ slot, rates, quote, onChangeSlot }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { values, setFieldValue } = useFormikContext<BookingValues>();
  const participantCount = countParticipants(values.quantities);
  const warning = findBookingWarning(slot, participantCount);
  return (
    <>
      <SlotSummary slot={slot} onChangeSlot={onChangeSlot} />
      <Section title={t('booking.steps.participants')}>
        {rates.length === 0 && <Notice variant="warning" message={t('booking.noRates')} />}
        <ParticipantCounters
          rates={rates}
          quote={quote}
          quantities={values.quantities}
          onChange={(quantities) => void setFieldValue('quantities', quantities)}
        />
        {warning && <Notice variant="warning" message={warning} />}
        {slot.isPrivate && !warning && (
          <Notice
            message={t('slots.privateHint', {
              range: describePartyRange(slot.minPartySize, slot.capacity),
            })}
          />
        )}
        {participantCount >= MIN_GROUP_SIZE && <Notice message={t('booking.groupNotice')} />}
      </Section>
    </>
  );
}
