import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountRow, Card, Column, ProgressBar, Text, TextButton, TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';

import { useGridCardStyle } from './CardGrid';

const COLLAPSED_ROW_COUNT = 7;

type BreakdownCardProps = { title: string; rows: { name: string; revenueCents: number }[] };

export function BreakdownCard({ title, rows }: BreakdownCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const style = useGridCardStyle();
  if (rows.length === 0) return null;
  const totalCents = rows.reduce((sum, row) => sum + row.revenueCents, 0);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card
      style={style}
      footer={<TotalRow label={t('common.total')} value={formatMoney(totalCents)} />}
    >
      <Column gap="sm">
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {visibleRows.map(({ name, revenueCents }, index) => (
          <Column key={index} gap="xs">
            <AmountRow label={name} value={formatMoney(revenueCents)} />
            <ProgressBar total={totalCents} segments={[{ value: revenueCents, tone: 'primary' }]} />
          </Column>
        ))}
        {visibleRows.length < rows.length && (
          <TextButton
            label={t('dashboard.showAll', { count: rows.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Column>
    </Card>
  );
}
