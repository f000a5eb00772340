import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type GiftCardDetail, lookUpGiftCardMutation } from '@/api';
import { describeError } from '@/api/errors';
import { AmountRow, Button, Column, Notice, Row, SheetFooter, TextField } from '@/components';
import { CameraScanner, CODE_BARCODE_TYPES } from '@/features/scanner';
import { useFormatter } from '@/features/workspace';

import type { TenderProps } from '../types';
import { ConfirmButton } from './ConfirmButton';

function GiftCardPayment({ card, ...props }: TenderProps & { card: GiftCardDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amountCents = Math.min(
    props.amountCents,
    props.target.giftCardPayableCents,
    card.balanceCents,
  );
  return (
    <>
      <Column gap="xs">
        <AmountRow label={t('checkout.giftCard.balance')} value={formatMoney(card.balanceCents)} />
        <AmountRow
          label={t('checkout.giftCard.balanceAfter')}
          value={formatMoney(card.balanceCents - amountCents)}
        />
      </Column>
      {amountCents < props.amountCents && (
        <Notice
          message={t('checkout.giftCard.remainder', {
            amount: formatMoney(props.target.balanceCents - amountCents),
          })}
        />
      )}
      <ConfirmButton
        {...props}
        amountCents={amountCents}
        onPress={() => props.onSubmit({ amountCents, giftCardCode: card.code })}
      />
    </>
  );
}

/** Takes the code from the camera, a keyboard-mode scanner or typing, and shows the balance. */
export function GiftCardTender(props: TenderProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const [code, setCode] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const lookup = useMutation(lookUpGiftCardMutation());
  const card = lookup.data;

  function lookUpCard(text: string): void {
    setCode(text);
    setIsScanning(false);
    if (text.trim()) lookup.mutate({ body: { code: text } });
  }

  function getRefusal(): string | undefined {
    if (lookup.error) return describeError(lookup.error);
    if (card?.isExpired) {
      return t('checkout.giftCard.expired', { date: formatDate(card.expiresOn, 'shortWithYear') });
    }
    return card?.balanceCents === 0 ? t('checkout.giftCard.empty') : undefined;
  }

  if (props.target.giftCardPayableCents === 0) {
    return <Notice variant="warning" message={t('checkout.giftCard.blocked')} />;
  }
  if (isScanning) {
    return (
      <>
        <CameraScanner
          barcodeTypes={CODE_BARCODE_TYPES}
          hint={t('checkout.giftCard.scanHint')}
          onScan={lookUpCard}
        />
        <Button
          label={t('checkout.giftCard.typeCode')}
          variant="secondary"
          onPress={() => setIsScanning(false)}
        />
      </>
    );
  }
  const refusal = getRefusal();
  return (
    <>
      <TextField
        label={t('checkout.giftCard.code')}
        kind="code"
        autoFocus={!code}
        enterKeyHint="search"
        selectTextOnFocus
        value={code}
        error={refusal}
        onChangeText={(text) => {
          setCode(text);
          lookup.reset();
        }}
        onSubmitEditing={({ nativeEvent }) => lookUpCard(nativeEvent.text)}
      />
      {card && !refusal ? (
        <GiftCardPayment {...props} card={card} />
      ) : (
        <SheetFooter>
          <Row>
            <Button
              label={t('checkout.giftCard.scan')}
              icon="maximize"
              variant="secondary"
              onPress={() => setIsScanning(true)}
            />
            <Button
              label={t('checkout.giftCard.check')}
              grow
              disabled={!code.trim()}
              isBusy={lookup.isPending}
              requiresConnection
              onPress={() => lookUpCard(code)}
            />
          </Row>
        </SheetFooter>
      )}
    </>
  );
}
