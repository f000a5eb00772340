import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LineResponse, SaleDetail } from '@/api';
import { AmountRow, Column, Section, Text, TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

function ItemRow({ line }: { line: LineResponse }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const soldQty = line.qty + line.refundedQty;
  const refundedAmount = formatMoney(line.refundedCents);
  return (
    <Column gap="none">
      <AmountRow
        label={`${soldQty} × ${line.label}`}
        value={formatMoney(soldQty * line.unitCents)}
      />
      {(line.refundedQty > 0 || line.refundedCents > 0) && (
        <Text variant="metadata" color="primaryText">
          {t('sales.lineRefunded', { count: line.refundedQty, amount: refundedAmount })}
        </Text>
      )}
    </Column>
  );
}

export function ItemsSection({ sale }: { sale: SaleDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const lines = sale.lines.filter((line) => line.qty + line.refundedQty > 0);
  const discountReasons = new Set(lines.flatMap((line) => [line.promoCode, line.discountReason]));
  // The lines follow later edits of the sale's reservations; its total stays as it was sold.
  const subtotalCents = lines.reduce(
    (sum, line) => sum + (line.qty + line.refundedQty) * line.unitCents,
    0,
  );
  const isEdited = subtotalCents !== sale.totalCents + sale.discountCents;
  return (
    <Section title={t('sales.items')}>
      {lines.map((line) => (
        <ItemRow key={line.id} line={line} />
      ))}
      {sale.discountCents > 0 && (
        <AmountRow
          label={joinDetails(t('sales.discount'), ...discountReasons)}
          value={formatMoney(-sale.discountCents)}
          color="success"
        />
      )}
      <TotalRow
        label={t(isEdited ? 'sales.totalWhenSold' : 'common.total')}
        value={formatMoney(sale.totalCents)}
      />
      {isEdited && <Text variant="metadata">{t('sales.editedHint')}</Text>}
    </Section>
  );
}
