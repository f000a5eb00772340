import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SaleSummary } from '@/api';
import { Badge, Card, DetailLine, Row, Tag, Text } from '@/components';
import { getSaleStatus, getSaleTitle } from '@/features/sale-detail';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

type SaleCardProps = { sale: SaleSummary; isSelected: boolean; onPress(): void };

export function SaleCard({ sale, ...cardProps }: SaleCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatter();
  const status = getSaleStatus(sale);
  const items = sale.lines
    .filter((line) => line.qty + line.refundedQty > 0)
    .map((line) => `${line.qty + line.refundedQty}\u00a0×\u00a0${line.label}`);
  return (
    <Card tone={status.tone} {...cardProps}>
      <Row>
        <Text variant="cardTitle" numberOfLines={2} grow>
          {joinDetails(getSaleTitle(sale), sale.customerName)}
        </Text>
        <Badge {...status} />
      </Row>
      {sale.methods.length > 0 && (
        <Row style={styles.methods}>
          {sale.methods.map((method) => (
            <Tag key={method} label={t(`checkout.methods.${method}`)} />
          ))}
        </Row>
      )}
      <Text numberOfLines={2}>{items.join(', ')}</Text>
      <DetailLine
        icon="clock"
        text={joinDetails(formatTime(sale.createdAt), sale.tillName ?? t('sales.online'))}
        trailing={
          <Text variant="bodyStrong" color="textHeading" tabular>
            {formatMoney(sale.totalCents)}
          </Text>
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  methods: { flexWrap: 'wrap' },
});
