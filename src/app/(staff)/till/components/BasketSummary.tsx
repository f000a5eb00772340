import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError } from '@/api/errors';
import { Button, Column, Notice, Row, Text } from '@/components';
import { useDiscountDescription } from '@/features/discounts';
import { UNKNOWN_AMOUNT } from '@/features/pricing';
import { useFormatter } from '@/features/workspace';
import { useBasketStore } from '@/stores/basketStore';

import { useBasketTotals } from '../pricing';
import type { BasketActions, PaymentAction } from '../types';

export function PayButton({ isPaying, onPay }: PaymentAction): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useBasketStore((basket) => basket.lines.length === 0);
  const { expectedTotalCents } = useBasketTotals();
  return (
    <Button
      label={t('selling.pay')}
      disabled={isEmpty || expectedTotalCents === undefined}
      isBusy={isPaying}
      requiresConnection
      grow
      onPress={() => expectedTotalCents !== undefined && onPay(expectedTotalCents)}
    />
  );
}

/** The basket's totals and its two actions. */
export function BasketSummary(props: PaymentAction & BasketActions): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const describeDiscount = useDiscountDescription();
  const { totalCents, discountCents, vatCents, refusal } = useBasketTotals();
  const discount = useBasketStore((basket) => basket.discount);
  const isDiscountable = useBasketStore(({ lines }) =>
    lines.some((line) => line.kind !== 'gift_card'),
  );
  return (
    <Column gap="sm">
      {refusal ? <Notice variant="error" message={describeError(refusal)} /> : null}
      <Column gap="xs">
        {discountCents > 0 && (
          <Row>
            <Text variant="metadataStrong" color="success" grow>
              {discount ? describeDiscount(discount) : t('discounts.title')}
            </Text>
            <Text variant="metadataStrong" color="success" tabular>
              {formatMoney(-discountCents)}
            </Text>
          </Row>
        )}
        <Row>
          <Text variant="metadata" grow>
            {t('selling.basket.vat')}
          </Text>
          <Text variant="metadata" tabular>
            {vatCents === undefined ? UNKNOWN_AMOUNT : formatMoney(vatCents)}
          </Text>
        </Row>
        <Row>
          <Text variant="cardTitle" grow>
            {t('common.total')}
          </Text>
          <Text variant="display" color="priceText" tabular>
            {totalCents === undefined ? UNKNOWN_AMOUNT : formatMoney(totalCents)}
          </Text>
        </Row>
      </Column>
      <Row>
        <Button
          label={t('discounts.title')}
          variant="secondary"
          disabled={!isDiscountable || props.isPaying}
          requiresConnection
          onPress={() => props.openSheet({ name: 'discount', lineKey: null })}
        />
        <PayButton isPaying={props.isPaying} onPay={props.onPay} />
      </Row>
    </Column>
  );
}
