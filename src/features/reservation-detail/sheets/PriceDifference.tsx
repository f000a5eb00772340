import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChangeQuote } from '@/api';
import { Column, Text, ToggleRow, TotalRow } from '@/components';
import { useFormatter } from '@/features/workspace';

type PriceDifferenceProps = {
  quote: ChangeQuote;
  keepsPrice: boolean;
  onChange(keepsPrice: boolean): void;
};

/** What a move to a slot with another price changes, with the choice of keeping the old one. */
export function PriceDifference(props: PriceDifferenceProps): ReactElement | null {
  const { totalCents, previousTotalCents } = props.quote;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const differenceCents = totalCents - previousTotalCents;
  if (differenceCents === 0) return null;
  const amount = formatMoney(Math.abs(differenceCents));
  return (
    <Column gap="xs">
      <Text variant="bodyStrong" color={differenceCents > 0 ? 'priceText' : 'success'}>
        {t(differenceCents > 0 ? 'pricing.move.more' : 'pricing.move.less', { amount })}
      </Text>
      <ToggleRow
        label={t('pricing.move.keep')}
        value={props.keepsPrice}
        onChange={props.onChange}
      />
      <TotalRow
        label={t(props.keepsPrice ? 'pricing.move.sameTotal' : 'reservations.quantities.newTotal')}
        value={formatMoney(props.keepsPrice ? previousTotalCents : totalCents)}
      />
    </Column>
  );
}
