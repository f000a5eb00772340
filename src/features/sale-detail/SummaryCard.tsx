import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SaleDetail } from '@/api';
import { Badge, Card, DetailLine, Row, Text } from '@/components';
import { useFormatter, useWorkspace } from '@/features/workspace';
import { toBusinessDate } from '@/lib/dates';
import { joinDetails } from '@/lib/text';

import { getSaleStatus } from './saleStatus';

export function SummaryCard({ sale }: { sale: SaleDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateHeading, formatTime } = useFormatter();
  const date = toBusinessDate(sale.createdAt, useWorkspace().location.timezone);
  return (
    <Card>
      <Row>
        <Text variant="display" tabular grow>
          {formatMoney(sale.totalCents)}
        </Text>
        <Badge {...getSaleStatus(sale)} />
      </Row>
      <DetailLine
        icon="clock"
        text={joinDetails(formatDateHeading(date, 'full'), formatTime(sale.createdAt))}
      />
      <DetailLine
        icon={sale.tillName ? 'inbox' : 'globe'}
        text={joinDetails(sale.tillName ?? t('sales.online'), sale.memberName)}
      />
      {sale.customerName && <DetailLine icon="user" text={sale.customerName} />}
    </Card>
  );
}
