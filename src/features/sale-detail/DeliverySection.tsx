import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleDetail } from '@/api';
import { ListRow, Section, Sheet } from '@/components';
import { GiftCardDetail } from '@/features/gift-cards';
import { getReservationStatus } from '@/features/reservations';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { formatCode, joinDetails } from '@/lib/text';

/** What the sale issued: reservations, tickets and gift cards. */
export function DeliverySection({ sale }: { sale: SaleDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDateTime } = useFormatter();
  const canViewReservations = useHasPermission('reservation.view');
  const [giftCardCode, setGiftCardCode] = useState<string>();
  const { reservations, tickets, giftCards } = sale;
  if (reservations.length + tickets.length + giftCards.length === 0) return null;

  const ticketCounts = (['valid', 'used', 'void'] as const).map((status) => {
    const count = tickets.filter((ticket) => ticket.status === status).length;
    return count > 0 && t(`sales.ticketCounts.${status}`, { count });
  });

  return (
    <Section title={t('sales.issued')}>
      {reservations.map(({ id, ref, activityName, startsAt, status }) => (
        <ListRow
          key={id}
          icon="bookmark"
          title={activityName}
          subtitle={joinDetails(ref, formatDateTime(startsAt), getReservationStatus(status).label)}
          onPress={
            canViewReservations
              ? () => navigation.navigate('Reservation', { reservationId: id })
              : undefined
          }
        />
      ))}
      {tickets.length > 0 && (
        <ListRow
          icon="tag"
          title={t('sales.tickets', { count: tickets.length })}
          subtitle={joinDetails(...ticketCounts)}
        />
      )}
      {giftCards.map(({ id, code, codeSuffix, balanceCents }) => (
        <ListRow
          key={id}
          icon="gift"
          title={code ? formatCode(code) : `•••• ${codeSuffix}`}
          subtitle={t('sales.giftCardBalance', { amount: formatMoney(balanceCents) })}
          onPress={code ? () => setGiftCardCode(code) : undefined}
        />
      ))}
      {giftCardCode && (
        <Sheet title={t('checkout.methods.giftcard')} onClose={() => setGiftCardCode(undefined)}>
          <GiftCardDetail code={giftCardCode} />
        </Sheet>
      )}
    </Section>
  );
}
