import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerHistoryItem } from '@/api';
import { Badge, Card, DetailLine, Row, Text } from '@/components';
import { BalanceLabel, getReservationStatus } from '@/features/reservations';
import { useFormatter, useHasPermission, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

export function HistoryCard({ item }: { item: CustomerHistoryItem }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useStackNavigation();
  const { location: currentLocation, locations } = useWorkspace();
  const { reservation } = item;
  const canOpen = useHasPermission(reservation ? 'reservation.view' : 'sale.view');
  const location = locations.find(({ id }) => id === item.locationId) ?? currentLocation;
  const status = reservation && getReservationStatus(reservation.status);

  function openItem(): void {
    if (reservation) navigation.navigate('Reservation', { reservationId: item.id });
    else navigation.navigate('Sale', { saleId: item.id });
  }

  return (
    <Card tone={status?.tone ?? 'neutral'} onPress={canOpen ? openItem : undefined}>
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {reservation?.activityName ?? t('customers.purchase')}
        </Text>
        {status && <Badge {...status} />}
      </Row>
      <DetailLine
        icon="calendar"
        text={joinDetails(
          formatDate(toBusinessDate(item.occurredAt, location.timezone), 'shortWithYear'),
          locations.length > 1 && location.name,
        )}
      />
      <DetailLine
        icon={reservation ? 'users' : 'shopping-bag'}
        text={t(reservation ? 'reservations.people' : 'customers.itemCount', { count: item.qty })}
        trailing={<BalanceLabel reservation={item} />}
      />
    </Card>
  );
}
