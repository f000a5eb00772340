import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedTicket } from '@/api';
import { AmountRow, Card, Column, Divider, Notice, Text, TextButton, TotalRow } from '@/components';
import { getCustomerName } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type ScannedTicketCardProps = {
  ticket: ScannedTicket;
  onCheckInParty?(reservationId: string): void;
};

export function ScannedTicketCard({
  ticket,
  onCheckInParty,
}: ScannedTicketCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatMoney } = useFormatter();
  const { reservation } = ticket;
  const remainingCount = reservation
    ? reservation.participantCount - reservation.checkedInCount
    : 0;
  return (
    <Card>
      {reservation && (
        <>
          <Column gap="none">
            <Text variant="title">{getCustomerName(reservation)}</Text>
            <Text variant="metadata">{t('reservations.reference', { ref: reservation.ref })}</Text>
          </Column>
          <Divider />
        </>
      )}
      <AmountRow label={t('checkIn.ticket')} value={ticket.label} />
      <AmountRow
        label={t('booking.steps.slot')}
        value={joinDetails(ticket.activityName, reservation && formatTime(reservation.startsAt))}
      />
      {reservation && (
        <AmountRow
          label={t('checkIn.party')}
          value={t('checkIn.partyCount', {
            count: reservation.checkedInCount,
            total: reservation.participantCount,
          })}
        />
      )}
      {reservation?.hasBalanceDue &&
        (reservation.balanceCents === null ? (
          <Notice variant="warning" message={t('checkIn.sendToDesk')} />
        ) : (
          <TotalRow
            variant="due"
            label={t('reservations.balance.dueLabel')}
            value={formatMoney(reservation.balanceCents)}
          />
        ))}
      {reservation && onCheckInParty && remainingCount > 0 && (
        <TextButton
          label={t('checkIn.checkInOthers', { count: remainingCount })}
          requiresConnection
          onPress={() => onCheckInParty(reservation.id)}
        />
      )}
    </Card>
  );
}
