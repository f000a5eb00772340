import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, DetailLine, Divider, Icon, Notice, Row, Text } from '@/components';
import { getCustomerName, getReservationStatus } from '@/features/reservations';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

import { ACTION_ICONS } from '../appearance';
import type { PlannedBooking } from '../choices';

type BookingCardProps = { booking: PlannedBooking; onChange(): void };

/** A blocked booking opens its reservation, where its sale or card payment is resolved. */
export function BookingCard({ booking, onChange }: BookingCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatMoney, formatDateTime } = useFormatter();
  const { blocker, reservationId, invoiceNumber, paidCents } = booking;
  const { action, destination } = booking.choice;
  const isCancelled = action === 'refund' || action === 'gift_card';
  const status = getReservationStatus(booking.status);

  function describeChoice(): string {
    if (destination) {
      return t('slotCancellation.choices.moveTo', { time: formatDateTime(destination.startsAt) });
    }
    if (isCancelled && paidCents === 0) return t('slotCancellation.choices.cancel');
    return t(`slotCancellation.choices.${action}`, { amount: formatMoney(paidCents) });
  }

  return (
    <Card
      tone={blocker ? 'error' : status.tone}
      onPress={blocker ? () => navigation.navigate('Reservation', { reservationId }) : onChange}
    >
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {getCustomerName(booking)}
        </Text>
        <Badge {...status} />
      </Row>
      <Text variant="metadata">
        {joinDetails(
          booking.ref,
          t('reservations.people', { count: booking.participantCount }),
          paidCents > 0 && t('reservations.balance.paid', { amount: formatMoney(paidCents) }),
        )}
      </Text>
      {!booking.hasEmail && action !== 'keep' && (
        <DetailLine icon="phone" text={t('slotCancellation.noEmail')} />
      )}
      {booking.isOnlineHold && <DetailLine icon="clock" text={t('slotCancellation.hold')} />}
      {invoiceNumber && isCancelled && (
        <DetailLine icon="file-text" text={t('slotCancellation.invoiced', { invoiceNumber })} />
      )}
      {blocker ? (
        <Notice variant="error" message={t(`slotCancellation.blockers.${blocker}`)} />
      ) : (
        <Divider />
      )}
      <Row>
        <Icon name={blocker ? 'bookmark' : ACTION_ICONS[action]} size={16} color="primaryText" />
        <Text variant="bodyStrong" color="primaryText" grow>
          {blocker ? t('overpayments.open.reservation') : describeChoice()}
        </Text>
        <Icon name={blocker ? 'chevron-right' : 'chevron-down'} color="primaryText" />
      </Row>
    </Card>
  );
}
