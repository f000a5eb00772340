import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TargetLine } from '@/api';
import { Column, CounterRow, FormToggle, Row, Text, TextButton } from '@/components';
import { useFormatter } from '@/features/workspace';

import { type RefundValues, selectAllUnits } from './refundValues';

export function RefundLines({ lines }: { lines: TargetLine[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { values, setFieldValue } = useFormikContext<RefundValues>();
  const { quantities } = values;
  const selectedLines = lines.filter(({ id }) => quantities[id]);
  const isAllSelected = lines.every(({ id, refundableQty }) => quantities[id] === refundableQty);

  return (
    <>
      <Column gap="xs">
        <Row>
          <Text variant="overline" grow>
            {t('refunds.itemsToRefund')}
          </Text>
          <TextButton
            label={t(isAllSelected ? 'refunds.selectNone' : 'refunds.selectAll')}
            onPress={() => setFieldValue('quantities', isAllSelected ? {} : selectAllUnits(lines))}
          />
        </Row>
        {lines.map((line) => (
          <CounterRow
            key={line.id}
            label={line.label}
            hint={t('refunds.lineHint', {
              count: line.refundableQty,
              amount: formatMoney(line.totalCents),
            })}
            value={quantities[line.id] ?? 0}
            max={line.refundableQty}
            onChange={(qty) => void setFieldValue('quantities', { ...quantities, [line.id]: qty })}
          />
        ))}
      </Column>
      {selectedLines.some((line) => line.ticketTypeId) && (
        <Text variant="metadata">{t('refunds.ticketsHint')}</Text>
      )}
      {selectedLines.some((line) => line.kind === 'gift_card') && (
        <Text variant="metadata">{t('refunds.giftCardHint')}</Text>
      )}
      {selectedLines.some((line) => line.productId) && (
        <FormToggle name="restock" label={t('refunds.restock')} hint={t('refunds.restockHint')} />
      )}
    </>
  );
}
