import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type CancellationAction,
  type CancellationPreview,
  cancelSlotMutation,
  getSlotCancellationQueryKey,
  previewSlotCancellationOptions,
  type SlotResponse,
} from '@/api';
import { isOutcomeUnknown } from '@/api/errors';
import {
  Button,
  Card,
  CardList,
  DetailSkeleton,
  Footer,
  ListHeading,
  Notice,
  Row,
  StatTile,
} from '@/components';
import { QueryPage, useRefresh, useWrite } from '@/features/data';
import { DiscardGuard } from '@/features/shell';
import { useFormatter } from '@/features/workspace';

import {
  buildDecision,
  type Choices,
  lacksDestination,
  planBookings,
  sumBookingField,
} from '../choices';
import { BookingCard } from './BookingCard';
import { BookingChoiceSheet } from './BookingChoiceSheet';
import { CommonChoiceSection } from './CommonChoiceSection';
import { ConfirmationSheet } from './ConfirmationSheet';
import { type Explanation, ReasonSection } from './ReasonSection';
import { SlotHeading } from './SlotHeading';

export type CancellationDefaults = Explanation & { action: CancellationAction };

type CancellationFormProps = {
  slot: SlotResponse;
  defaults: CancellationDefaults;
  onCancelled(commonAction: CancellationAction): void;
};

function PreviewTotals({ bookings }: CancellationPreview): ReactElement {
  const { t } = useTranslation();
  const { formatShortMoney } = useFormatter();
  const participantCount = sumBookingField(bookings, 'participantCount');
  const paidCents = sumBookingField(bookings, 'paidCents');
  return (
    <Row>
      <StatTile label={t('slotCancellation.totals.bookings')} value={String(bookings.length)} />
      <StatTile label={t('slotCancellation.totals.people')} value={String(participantCount)} />
      <StatTile label={t('slotCancellation.totals.paid')} value={formatShortMoney(paidCents)} />
    </Row>
  );
}

function PreviewForm(
  props: CancellationFormProps & { preview: CancellationPreview },
): ReactElement {
  const { slot, defaults, preview } = props;
  const { t } = useTranslation();
  const path = { slot_id: slot.id };
  const { action, ...defaultExplanation } = defaults;
  const [explanation, setExplanation] = useState(defaultExplanation);
  const [choices, setChoices] = useState<Choices>({
    common: { action },
    // With open admission, whoever has checked in has already had their visit.
    keepsCheckedIn: slot.admission === 'open',
    byReservationId: {},
  });
  const [editedId, setEditedId] = useState<string>();
  // Live updates change `preview`, so the confirmation shows and sends a frozen copy.
  const [reviewedPreview, setReviewedPreview] = useState(preview);
  const [isConfirming, setIsConfirming] = useState(false);
  const cancellation = useWrite(cancelSlotMutation(), {
    updatedQueryKey: getSlotCancellationQueryKey({ path }),
    onSuccess: () => props.onCancelled(choices.common.action),
    onError: (error) => {
      if (!isOutcomeUnknown(error)) setIsConfirming(false);
      return false;
    },
  });

  const bookings = planBookings(preview.bookings, choices);
  const reviewedBookings = planBookings(reviewedPreview.bookings, choices);
  const blockedBookings = bookings.filter(({ blocker }) => blocker);
  const editedBooking = bookings.find(({ id }) => id === editedId);
  const needsDestination = bookings.some(lacksDestination);

  const header = (
    <>
      <Card>
        <SlotHeading slot={slot} />
      </Card>
      {bookings.length > 0 && <PreviewTotals {...preview} />}
      {bookings.length === 0 && <Notice message={t('slotCancellation.noBookings')} />}
      {preview.digest !== reviewedPreview.digest && !isConfirming && (
        <Notice variant="warning" message={t('slotCancellation.changed')} />
      )}
      {blockedBookings.map((booking) => (
        <BookingCard key={booking.id} booking={booking} onChange={() => setEditedId(booking.id)} />
      ))}
      {bookings.length > 0 && (
        <CommonChoiceSection
          slot={slot}
          bookings={bookings}
          choices={choices}
          onChange={setChoices}
        />
      )}
      <ReasonSection
        explanation={explanation}
        hasRecipients={bookings.some(({ hasEmail }) => hasEmail)}
        onChange={setExplanation}
      />
      {bookings.length > blockedBookings.length && (
        <ListHeading title={t('slotCancellation.perBooking')} />
      )}
    </>
  );

  function getButtonLabel(): string {
    if (blockedBookings.length > 0) {
      return t('slotCancellation.blockedCount', { count: blockedBookings.length });
    }
    return t(needsDestination ? 'slotCancellation.chooseDestination' : 'slotCancellation.action');
  }

  return (
    <>
      <CardList
        items={bookings.filter(({ blocker }) => !blocker)}
        header={header}
        renderItem={(booking) => (
          <BookingCard booking={booking} onChange={() => setEditedId(booking.id)} />
        )}
        onRefresh={useRefresh()}
      />
      <Footer>
        <Button
          label={getButtonLabel()}
          variant="danger"
          disabled={blockedBookings.length > 0 || needsDestination}
          requiresConnection
          grow
          onPress={() => {
            setReviewedPreview(preview);
            setIsConfirming(true);
          }}
        />
      </Footer>
      {editedBooking && (
        <BookingChoiceSheet
          slot={slot}
          booking={editedBooking}
          onSelect={(choice) =>
            setChoices({
              ...choices,
              byReservationId: { ...choices.byReservationId, [editedBooking.id]: choice },
            })
          }
          onClose={() => setEditedId(undefined)}
        />
      )}
      {isConfirming && (
        <ConfirmationSheet
          slot={slot}
          reason={explanation.reason}
          bookings={reviewedBookings}
          isBusy={cancellation.isPending}
          onConfirm={() =>
            cancellation.submit({
              path,
              body: {
                ...explanation,
                digest: reviewedPreview.digest,
                decisions: reviewedBookings.map(buildDecision),
              },
            })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
      <DiscardGuard
        hasUnsavedChanges={
          explanation.message !== defaults.message ||
          Object.keys(choices.byReservationId).length > 0
        }
      />
    </>
  );
}

export function CancellationForm(props: CancellationFormProps): ReactElement {
  const query = useQuery({
    ...previewSlotCancellationOptions({ path: { slot_id: props.slot.id } }),
    // A cached preview would be reported as changed as soon as it is refetched.
    gcTime: 0,
  });
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(preview) => <PreviewForm {...props} preview={preview} />}
    </QueryPage>
  );
}
