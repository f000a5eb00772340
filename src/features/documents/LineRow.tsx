import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Text } from '@/components';
import { useFormatter } from '@/features/workspace';
import { formatPercentage } from '@/lib/numbers';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';

export type DisplayedLine = {
  label: string;
  qty: number;
  unitCents: number;
  vatRate?: string;
  /** Defaults to the quantity times the unit price; anything less shows as a discount. */
  amountCents?: number;
};

export function LineRow(props: { line: DisplayedLine; onPress?(): void }): ReactElement {
  const { label, qty, unitCents, vatRate, amountCents = qty * unitCents } = props.line;
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const discountCents = qty * unitCents - amountCents;
  return (
    <ListRow
      title={label}
      subtitle={joinDetails(
        `${qty} × ${formatMoney(unitCents)}`,
        vatRate && t('documents.vatAt', { rate: formatPercentage(vatRate, language) }),
        discountCents > 0 && t('documents.discount', { amount: formatMoney(discountCents) }),
      )}
      trailing={
        <Text variant="bodyStrong" color={props.onPress ? 'primaryText' : undefined} tabular>
          {formatMoney(amountCents)}
        </Text>
      }
      onPress={props.onPress}
    />
  );
}
