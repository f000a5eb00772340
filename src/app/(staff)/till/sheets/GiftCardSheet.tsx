import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChoiceTile, Row, Sheet, SheetFooter, Text, TextField } from '@/components';
import { useFormatter } from '@/features/workspace';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { useLanguage } from '@/lib/useLanguage';
import { addBasketItem } from '@/stores/basketStore';

import { buildGiftCardItem, toBasketItem } from '../catalog';

const QUICK_AMOUNTS_CENTS = [2000, 3000, 5000, 10000];

function GiftCardForm({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatShortMoney } = useFormatter();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const amountCents = parseMoney(text);

  function addGiftCard(): void {
    if (!amountCents) return setIsSubmitted(true);
    addBasketItem({ ...toBasketItem(buildGiftCardItem()), unitCents: amountCents });
    onClose();
  }

  return (
    <>
      <Text>{t('selling.giftCard.hint')}</Text>
      <Row role="radiogroup" aria-label={t('selling.giftCard.quickAmounts')}>
        {QUICK_AMOUNTS_CENTS.map((quickCents) => (
          <ChoiceTile
            key={quickCents}
            label={formatShortMoney(quickCents)}
            isSelected={quickCents === amountCents}
            onPress={() => setText(formatMoneyInput(quickCents, language))}
          />
        ))}
      </Row>
      <TextField
        kind="decimal"
        unit="€"
        label={t('selling.giftCard.amount')}
        value={text}
        error={isSubmitted && !amountCents ? t('validation.amount') : undefined}
        onChangeText={setText}
      />
      <SheetFooter>
        <Button label={t('selling.giftCard.add')} onPress={addGiftCard} />
      </SheetFooter>
    </>
  );
}

export function GiftCardSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('selling.giftCard.title')} onClose={onClose}>
      <GiftCardForm onClose={onClose} />
    </Sheet>
  );
}
