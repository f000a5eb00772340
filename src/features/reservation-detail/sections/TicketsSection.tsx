import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TicketResponse } from '@/api';
import { Badge, ListRow, QrCode, Section, TextButton } from '@/components';
import { PrintTicketsButton } from '@/features/printing';
import { useFormatter } from '@/features/workspace';
import { formatCode } from '@/lib/text';

import { TicketSheet } from '../sheets/TicketSheet';
import type { SectionProps } from '../types';
import { useCanEdit } from '../useReservationEdit';

const TICKETS_PER_PAGE = 6;

function TicketBadge({ ticket }: { ticket: TicketResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  return ticket.usedAt ? (
    <Badge
      tone="primary"
      label={t('reservations.tickets.usedAt', { time: formatTime(ticket.usedAt) })}
    />
  ) : (
    <Badge tone="success" label={t('reservations.tickets.valid')} />
  );
}

export function TicketsSection({ reservation, openSheet }: SectionProps): ReactElement | null {
  const { t } = useTranslation();
  const canResend = useCanEdit(reservation) && reservation.customerId !== null;
  const [visibleCount, setVisibleCount] = useState(TICKETS_PER_PAGE);
  const [openTicketId, setOpenTicketId] = useState<string | null>(null);
  const tickets = reservation.tickets.filter((ticket) => ticket.status !== 'void');
  const openTicket = tickets.find((ticket) => ticket.id === openTicketId);
  if (tickets.length === 0) return null;
  return (
    <Section
      title={t('reservations.tickets.title')}
      action={
        canResend && (
          <TextButton
            label={t('reservations.resend.action')}
            requiresConnection
            onPress={() => openSheet('resend')}
          />
        )
      }
    >
      {tickets.slice(0, visibleCount).map((ticket) => (
        <ListRow
          key={ticket.id}
          leading={<QrCode value={ticket.code} size={40} />}
          title={ticket.label}
          subtitle={formatCode(ticket.code)}
          trailing={<TicketBadge ticket={ticket} />}
          onPress={() => setOpenTicketId(ticket.id)}
        />
      ))}
      {tickets.length > visibleCount && (
        <TextButton
          label={t('reservations.tickets.showMore', { count: tickets.length - visibleCount })}
          onPress={() => setVisibleCount(visibleCount * 4)}
        />
      )}
      <PrintTicketsButton reservationId={reservation.id} count={tickets.length} />
      {openTicket && (
        <TicketSheet
          reservation={reservation}
          ticket={openTicket}
          onClose={() => setOpenTicketId(null)}
        />
      )}
    </Section>
  );
}
