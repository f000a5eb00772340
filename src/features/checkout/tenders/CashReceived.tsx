import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceTile, Column, Row, Text, TextField } from '@/components';
import { useFormatter } from '@/features/workspace';
import { computeChange, parseMoney, suggestCashAmounts } from '@/lib/money';

type CashReceivedProps = {
  dueCents: number;
  /** Null while the typed amount is unreadable. */
  tenderedCents: number | null;
  onChange(tenderedCents: number | null): void;
};

/** Asks how much cash was handed over. */
export function CashReceived({
  dueCents,
  tenderedCents,
  onChange,
}: CashReceivedProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatShortMoney } = useFormatter();
  const [typedText, setTypedText] = useState<string | null>(null);
  const changeCents = tenderedCents === null ? null : computeChange(tenderedCents, dueCents);

  function typeAmount(text: string): void {
    setTypedText(text);
    onChange(parseMoney(text));
  }

  function getError(): string | undefined {
    if (changeCents === null) return typedText ? t('validation.amount') : undefined;
    return changeCents < 0
      ? t('checkout.cashShort', { amount: formatMoney(-changeCents) })
      : undefined;
  }

  return (
    <Column gap="sm">
      <Text variant="overline">{t('checkout.cashReceived')}</Text>
      <Row role="radiogroup" aria-label={t('checkout.cashReceived')}>
        {[dueCents, ...suggestCashAmounts(dueCents)].map((amountCents) => (
          <ChoiceTile
            key={amountCents}
            label={amountCents === dueCents ? t('checkout.exact') : formatShortMoney(amountCents)}
            isSelected={typedText === null && amountCents === tenderedCents}
            onPress={() => {
              setTypedText(null);
              onChange(amountCents);
            }}
          />
        ))}
        <ChoiceTile
          label={t('checkout.other')}
          isSelected={typedText !== null}
          onPress={() => typeAmount('')}
        />
      </Row>
      {typedText !== null && (
        <TextField
          label={t('checkout.amountReceived')}
          kind="decimal"
          unit="€"
          autoFocus
          value={typedText}
          error={getError()}
          onChangeText={typeAmount}
        />
      )}
    </Column>
  );
}
