import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listOverpaymentsOptions, type Overpayment } from '@/api';
import {
  Button,
  Card,
  CardList,
  DetailLine,
  EmptyState,
  Notice,
  Row,
  Text,
  TextButton,
} from '@/components';
import { QueryPage, useRefresh } from '@/features/data';
import { RefundSheet } from '@/features/refunds';
import { DetailScreen } from '@/features/shell';
import { useFormatter, useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';

const TARGETS = {
  invoice: { icon: 'file-text', permission: 'document.manage' },
  reservation: { icon: 'bookmark', permission: 'reservation.view' },
  sale: { icon: 'shopping-bag', permission: 'sale.view' },
} as const;

function OverpaymentCard(props: { overpayment: Overpayment; onRefund(): void }): ReactElement {
  const { targetType, targetId, reference, customerName, amountCents, businessDate } =
    props.overpayment;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDate, formatMoney } = useFormatter();
  const { icon, permission } = TARGETS[targetType];
  const canOpenTarget = useHasPermission(permission);
  const targetName = t(`overpayments.targets.${targetType}`);

  function openTarget(): void {
    if (targetType === 'invoice') navigation.navigate('Document', { documentId: targetId });
    else if (targetType === 'sale') navigation.navigate('Sale', { saleId: targetId });
    else navigation.navigate('Reservation', { reservationId: targetId });
  }

  return (
    <Card tone="warning">
      <Row>
        <Text variant="cardTitle" role="heading" grow>
          {customerName ?? targetName}
        </Text>
        <Text variant="cardTitle" color="priceText" tabular>
          {formatMoney(amountCents)}
        </Text>
      </Row>
      <DetailLine icon={icon} text={joinDetails(targetName, reference)} />
      <DetailLine
        icon="clock"
        text={t('overpayments.since', { date: formatDate(businessDate, 'shortWithYear') })}
      />
      <Button
        label={t('refunds.action')}
        icon="corner-up-left"
        variant="secondary"
        requiresConnection
        onPress={props.onRefund}
      />
      {canOpenTarget && (
        <TextButton label={t(`overpayments.open.${targetType}`)} onPress={openTarget} />
      )}
    </Card>
  );
}

export function OverpaymentsPage(): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const query = useQuery(listOverpaymentsOptions({ query: { locationId } }));
  const refresh = useRefresh();
  const [selected, setSelected] = useState<Overpayment | null>(null);
  return (
    <DetailScreen title={t('overpayments.title')}>
      <QueryPage query={query}>
        {({ items }) => (
          <CardList
            items={items}
            header={items.length > 0 && <Notice message={t('overpayments.instructions')} />}
            renderItem={(overpayment) => (
              <OverpaymentCard
                overpayment={overpayment}
                onRefund={() => setSelected(overpayment)}
              />
            )}
            footer={
              items.length === 0 && (
                <EmptyState
                  icon="check-circle"
                  variant="success"
                  title={t('refunds.emptyTitle')}
                  message={t('overpayments.emptyMessage')}
                />
              )
            }
            onRefresh={refresh}
          />
        )}
      </QueryPage>
      {selected && <RefundSheet target={selected} onClose={() => setSelected(null)} />}
    </DetailScreen>
  );
}
