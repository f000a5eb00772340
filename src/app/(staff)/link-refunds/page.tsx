import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { completeLinkRefundMutation, type LinkRefund, listLinkRefundsOptions } from '@/api';
import {
  Button,
  Card,
  CardList,
  ConfirmSheet,
  CopyField,
  DetailLine,
  EmptyState,
  Notice,
  Row,
  showToast,
  Text,
  TextButton,
} from '@/components';
import { QueryPage, useRefresh, useWrite } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useFormatter, useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

function RefundCard({
  refund,
  onComplete,
}: {
  refund: LinkRefund;
  onComplete(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatDateTime, formatMoney } = useFormatter();
  const canViewReservations = useHasPermission('reservation.view');
  return (
    <Card tone="warning">
      <Row>
        <Text variant="cardTitle" role="heading" grow>
          {refund.customerName ?? t(`linkRefunds.targets.${refund.targetType}`)}
        </Text>
        <Text variant="cardTitle" color="priceText" tabular>
          {formatMoney(refund.amountCents)}
        </Text>
      </Row>
      <DetailLine icon="rotate-ccw" text={t(`linkRefunds.kinds.${refund.kind}`)} />
      <DetailLine icon="clock" text={formatDateTime(refund.createdAt)} />
      {refund.externalRef && (
        <CopyField label={t('linkRefunds.reference')} text={refund.externalRef} />
      )}
      <Button
        label={t('linkRefunds.complete')}
        icon="check-circle"
        variant="secondary"
        requiresConnection
        onPress={onComplete}
      />
      {refund.targetType === 'reservation' && canViewReservations && (
        <TextButton
          label={t('linkRefunds.openReservation')}
          onPress={() => navigation.navigate('Reservation', { reservationId: refund.targetId })}
        />
      )}
    </Card>
  );
}

export function LinkRefundsPage(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const locationId = useWorkspace().location.id;
  const query = useQuery(listLinkRefundsOptions({ query: { locationId } }));
  const refresh = useRefresh();
  const [selected, setSelected] = useState<LinkRefund | null>(null);
  const completion = useWrite(completeLinkRefundMutation(), {
    onSuccess: () => {
      setSelected(null);
      showToast('success', t('linkRefunds.completed'));
    },
  });
  return (
    <DetailScreen title={t('linkRefunds.title')}>
      <QueryPage query={query}>
        {({ items }) => (
          <CardList
            items={items}
            header={items.length > 0 && <Notice message={t('linkRefunds.instructions')} />}
            renderItem={(refund) => (
              <RefundCard refund={refund} onComplete={() => setSelected(refund)} />
            )}
            footer={
              items.length === 0 && (
                <EmptyState
                  icon="check-circle"
                  variant="success"
                  title={t('linkRefunds.emptyTitle')}
                  message={t('linkRefunds.emptyMessage')}
                />
              )
            }
            onRefresh={refresh}
          />
        )}
      </QueryPage>
      {selected && (
        <ConfirmSheet
          title={t('linkRefunds.confirmTitle', { amount: formatMoney(selected.amountCents) })}
          message={t('linkRefunds.confirmMessage')}
          confirmLabel={t('linkRefunds.complete')}
          isBusy={completion.isPending}
          onConfirm={() =>
            completion.submit({
              path: { payment_id: selected.id },
              body: { amountCents: selected.amountCents },
            })
          }
          onClose={() => setSelected(null)}
        />
      )}
    </DetailScreen>
  );
}
