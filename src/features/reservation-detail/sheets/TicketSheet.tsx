import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ReservationDetail, type TicketResponse, undoCheckInMutation } from '@/api';
import { Button, Notice, QrCode, Sheet, Text } from '@/components';
import { useWrite } from '@/features/data';
import { getReservationKey } from '@/features/reservations';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { formatCode, joinDetails } from '@/lib/text';

type TicketSheetProps = { reservation: ReservationDetail; ticket: TicketResponse; onClose(): void };

export function TicketSheet({ reservation, ticket, onClose }: TicketSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const canUndo = useHasPermission('ticket.undo_check_in');
  const undo = useWrite(undoCheckInMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
  });
  return (
    <Sheet title={ticket.label} onClose={onClose}>
      <QrCode value={ticket.code} size={220} />
      <Text variant="cardTitle" centered selectable>
        {formatCode(ticket.code)}
      </Text>
      <Text variant="metadata" centered>
        {joinDetails(reservation.slot.activityName, formatDateTime(reservation.slot.startsAt))}
      </Text>
      {ticket.usedAt && (
        <Notice
          message={t('reservations.tickets.usedOn', { time: formatDateTime(ticket.usedAt) })}
        />
      )}
      {ticket.usedAt && canUndo && (
        <Button
          label={t('reservations.undoCheckIn.action')}
          icon="rotate-ccw"
          variant="secondary"
          isBusy={undo.isPending}
          requiresConnection
          onPress={() =>
            undo.submit({ path: { reservation_id: reservation.id }, body: { ticketId: ticket.id } })
          }
        />
      )}
    </Sheet>
  );
}
