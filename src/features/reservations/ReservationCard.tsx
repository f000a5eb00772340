import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReservationSummary } from '@/api';
import { Badge, Card, DetailLine, Icon, Row, Tag, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { getCustomerName, getReservationStatus } from './reservationStatus';

type Amounts = Pick<ReservationSummary, 'balanceCents' | 'paidCents'>;

export function BalanceLabel({ reservation }: { reservation: Amounts }): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { balanceCents, paidCents } = reservation;
  if (balanceCents === null || paidCents === null || (balanceCents === 0 && paidCents === 0))
    return null;
  const key = balanceCents > 0 ? 'due' : balanceCents < 0 ? 'toRefund' : 'paid';
  return (
    <Text variant="bodyStrong" color={balanceCents === 0 ? 'success' : 'warning'} tabular>
      {t(`reservations.balance.${key}`, {
        amount: formatMoney(Math.abs(balanceCents) || paidCents),
      })}
    </Text>
  );
}

type ReservationCardProps = {
  reservation: ReservationSummary;
  showsSlot?: boolean;
  isSelected?: boolean;
  footer?: ReactNode;
  onPress(): void;
};

export function ReservationCard({
  reservation,
  showsSlot,
  ...cardProps
}: ReservationCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const status = getReservationStatus(reservation.status);
  const party = t('reservations.people', { count: reservation.participantCount });
  return (
    <Card tone={status.tone} {...cardProps}>
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {getCustomerName(reservation)}
        </Text>
        <Badge {...status} />
      </Row>
      <Row>
        <Text variant="metadata">{reservation.ref}</Text>
        <Tag label={t(`reservations.source.${reservation.source}`)} />
        {reservation.isGroup && <Tag label={t('reservations.group')} />}
      </Row>
      {showsSlot && (
        <DetailLine
          icon="clock"
          text={joinDetails(formatTime(reservation.slot.startsAt), reservation.slot.activityName)}
        />
      )}
      <DetailLine icon="users" text={party} trailing={<BalanceLabel reservation={reservation} />} />
      {reservation.note ? (
        <Row>
          <Icon name="message-square" size={16} />
          <Text variant="metadata" numberOfLines={2} grow>
            {reservation.note}
          </Text>
        </Row>
      ) : null}
    </Card>
  );
}
