import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScannedTicket } from '@/api';
import { AmountRow, Card, Column, Divider, Notice, Text, TotalRow } from '@/components';
import { getCustomerName } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

export function ScannedTicketCard({ ticket }: { ticket: ScannedTicket }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatMoney } = useFormatter();
  const { reservation } = ticket;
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
    </Card>
  );
}
