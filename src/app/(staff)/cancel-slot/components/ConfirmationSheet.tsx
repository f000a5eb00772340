import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CancellationAction, CancellationReason, SlotResponse } from '@/api';
import { Button, Column, ListRow, Sheet, SheetFooter, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { ACTION_ICONS } from '../appearance';
import { groupMoves, type PlannedBooking, sumBookingField } from '../choices';

type ConfirmationSheetProps = {
  slot: SlotResponse;
  reason: CancellationReason;
  bookings: PlannedBooking[];
  isBusy: boolean;
  onConfirm(): void;
  onClose(): void;
};

export function ConfirmationSheet(props: ConfirmationSheetProps): ReactElement {
  const { slot, bookings, onClose } = props;
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const changedBookings = bookings.filter(({ choice }) => choice.action !== 'keep');
  const mailedCount = changedBookings.filter(({ hasEmail }) => hasEmail).length;
  const unreachableCount = changedBookings.length - mailedCount;

  function describeCounts(group: PlannedBooking[]): string {
    return joinDetails(
      t('slotCancellation.bookingCount', { count: group.length }),
      t('reservations.people', { count: sumBookingField(group, 'participantCount') }),
    );
  }

  function renderAction(action: Exclude<CancellationAction, 'move'>): ReactElement | null {
    const group = bookings.filter(({ choice }) => choice.action === action);
    if (group.length === 0) return null;
    const paidCents = sumBookingField(group, 'paidCents');
    const key = action !== 'keep' && paidCents === 0 ? 'cancel' : action;
    const title = t(`slotCancellation.choices.${key}`, { amount: formatMoney(paidCents) });
    return <ListRow icon={ACTION_ICONS[action]} title={title} subtitle={describeCounts(group)} />;
  }

  return (
    <Sheet title={t('slotCancellation.confirm.title')} onClose={onClose}>
      <Text variant="bodyStrong">
        {joinDetails(
          slot.activityName,
          formatDateTime(slot.startsAt),
          t(`slotCancellation.reasons.${props.reason}`),
        )}
      </Text>
      <Column gap="none">
        {groupMoves(bookings).map(({ destination, bookings: group }) => (
          <ListRow
            key={destination.id}
            icon={ACTION_ICONS.move}
            title={t('slotCancellation.choices.moveTo', {
              time: formatDateTime(destination.startsAt),
            })}
            subtitle={describeCounts(group)}
          />
        ))}
        {renderAction('refund')}
        {renderAction('gift_card')}
        {renderAction('keep')}
        {mailedCount > 0 && (
          <ListRow
            icon="mail"
            title={t('slotCancellation.confirm.mailed')}
            subtitle={t('slotCancellation.bookingCount', { count: mailedCount })}
          />
        )}
        {unreachableCount > 0 && (
          <ListRow
            icon="phone"
            title={t('slotCancellation.confirm.unreachable')}
            subtitle={t('slotCancellation.bookingCount', { count: unreachableCount })}
          />
        )}
      </Column>
      <Text>{t(`slotCancellation.confirm.${bookings.length > 0 ? 'warning' : 'empty'}`)}</Text>
      <SheetFooter>
        <Button
          label={t('slotCancellation.confirm.action')}
          variant="danger"
          isBusy={props.isBusy}
          requiresConnection
          onPress={props.onConfirm}
        />
        <Button label={t('common.goBack')} variant="secondary" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}
