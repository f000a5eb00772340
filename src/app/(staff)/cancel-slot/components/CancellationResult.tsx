import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type BookingOutcome,
  getSlotCancellationOptions,
  type SlotCancellationResponse,
  type SlotResponse,
} from '@/api';
import {
  Badge,
  Button,
  Card,
  CardList,
  DetailLine,
  DetailSkeleton,
  EmptyState,
  Footer,
  ListHeading,
  OptionSheet,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { RefundReminder } from '@/features/payment-link';
import { RefundSheet } from '@/features/refunds';
import { hasEnded, useSlotsQuery } from '@/features/slots';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { REASON_ICONS } from '../appearance';
import { OutcomeCard, type Task } from './OutcomeCard';
import type { Explanation } from './ReasonSection';
import { SlotHeading } from './SlotHeading';

type CancellationResultProps = {
  slot: SlotResponse;
  onCancelAnother(slotId: string, explanation: Explanation): void;
};

type TaskRow = { id: string; task: Task; outcome: BookingOutcome; isFirst: boolean; count: number };

function listTasks(outcome: BookingOutcome): Task[] {
  const tasks: Task[] = [];
  if (outcome.mailStatus === 'no_address' || outcome.mailStatus === 'failed') tasks.push('contact');
  if (outcome.outstandingRefunds.length > 0) tasks.push('refund');
  return tasks.length > 0 ? tasks : ['none'];
}

function listTaskRows(outcomes: BookingOutcome[]): TaskRow[] {
  return (['contact', 'refund', 'none'] as const).flatMap((task) =>
    outcomes
      .filter((outcome) => listTasks(outcome).includes(task))
      .map((outcome, index, group) => ({
        id: `${task}-${outcome.reservationId}`,
        task,
        outcome,
        isFirst: index === 0,
        count: group.length,
      })),
  );
}

/** The day's other slots that can still be cancelled, the next one of the same activity first. */
function useOtherSlots(slot: SlotResponse): SlotResponse[] {
  const now = useCurrentTime();
  const slots = (useSlotsQuery(slot.businessDate).data ?? []).filter(
    (other) => other.id !== slot.id && other.status !== 'cancelled' && !hasEnded(other, now),
  );
  const nextSlot = slots.find(
    (other) => other.activityId === slot.activityId && other.startsAt > slot.startsAt,
  );
  return nextSlot ? [nextSlot, ...slots.filter((other) => other !== nextSlot)] : slots;
}

function TaskList(
  props: CancellationResultProps & { cancellation: SlotCancellationResponse },
): ReactElement {
  const { slot, cancellation } = props;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatTime } = useFormatter();
  const otherSlots = useOtherSlots(slot);
  const [isPicking, setIsPicking] = useState(false);
  const [refundedId, setRefundedId] = useState<string>();
  const { reason, message, outcomes } = cancellation;
  return (
    <>
      <CardList
        items={listTaskRows(outcomes)}
        header={
          <>
            <Card>
              <SlotHeading
                slot={slot}
                trailing={<Badge label={t('slots.status.cancelled')} tone="error" />}
              />
              <DetailLine
                icon={REASON_ICONS[reason]}
                text={t(`slotCancellation.reasons.${reason}`)}
              />
              {message !== '' && <DetailLine icon="message-square" text={message} />}
            </Card>
            <RefundReminder />
          </>
        }
        renderItem={({ task, outcome, isFirst, count }) => (
          <>
            {isFirst && (
              <ListHeading title={`${t(`slotCancellation.result.tasks.${task}`)} (${count})`} />
            )}
            <OutcomeCard
              outcome={outcome}
              task={task}
              onRefund={() => setRefundedId(outcome.reservationId)}
            />
          </>
        )}
        footer={
          outcomes.length === 0 && (
            <EmptyState
              icon="check-circle"
              variant="success"
              title={t('slotCancellation.result.tasks.none')}
              message={t('slotCancellation.result.noOutcomes')}
            />
          )
        }
        onRefresh={useRefresh()}
      />
      <Footer>
        <Button
          label={t('common.done')}
          variant={otherSlots.length > 0 ? 'secondary' : 'primary'}
          grow={otherSlots.length === 0}
          onPress={navigation.goBack}
        />
        {otherSlots.length > 0 && (
          <Button
            label={t('slotCancellation.result.another')}
            grow
            onPress={() => setIsPicking(true)}
          />
        )}
      </Footer>
      {isPicking && (
        <OptionSheet
          title={t('slotCancellation.result.another')}
          options={otherSlots.map((other) => ({
            value: other.id,
            icon: 'clock',
            label: joinDetails(formatTime(other.startsAt), other.activityName),
            hint: t('slots.bookedCount', { count: other.bookedCount }),
          }))}
          value={slot.id}
          onSelect={(slotId) => props.onCancelAnother(slotId, { reason, message })}
          onClose={() => setIsPicking(false)}
        />
      )}
      {refundedId && (
        <RefundSheet
          target={{ targetType: 'reservation', targetId: refundedId }}
          onClose={() => setRefundedId(undefined)}
        />
      )}
    </>
  );
}

export function CancellationResult(props: CancellationResultProps): ReactElement {
  const query = useQuery(getSlotCancellationOptions({ path: { slot_id: props.slot.id } }));
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(cancellation) => <TaskList {...props} cancellation={cancellation} />}
    </QueryPage>
  );
}
