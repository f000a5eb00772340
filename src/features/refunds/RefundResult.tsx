import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentResponse, RefundResponse } from '@/api';
import { Message, Notice } from '@/components';
import { GiftCardFace } from '@/features/gift-cards';
import { ReceiptActions } from '@/features/printing';
import { useFormatter } from '@/features/workspace';

type RefundResultProps = { refund: RefundResponse; customerEmail?: string | null; onDone(): void };

/** Says what the cashier has left to do for each tender. */
export function RefundResult({ refund, customerEmail, onDone }: RefundResultProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();

  // A gift card's instruction comes last, directly above the card.
  const payments = [
    ...refund.payments.filter(({ method }) => method !== 'giftcard'),
    ...refund.payments.filter(({ method }) => method === 'giftcard'),
  ];

  function describeRefund({ method, amountCents, giftCardId }: PaymentResponse): string {
    const isNewCard = refund.giftCards.some(({ id }) => id === giftCardId);
    const key = isNewCard ? 'newGiftCard' : method;
    return t(`refunds.instructions.${key}`, { amount: formatMoney(-amountCents) });
  }

  return (
    <>
      <Message
        icon="check"
        variant="success"
        title={t('refunds.done', { amount: formatMoney(refund.amountCents) })}
      />
      {payments.map((payment) => (
        <Notice
          key={payment.id}
          variant={payment.method === 'giftcard' ? 'info' : 'warning'}
          message={describeRefund(payment)}
        />
      ))}
      {refund.giftCards.map((giftCard) => (
        <GiftCardFace key={giftCard.id} giftCard={giftCard} />
      ))}
      <ReceiptActions
        receiptIds={[refund.receiptId]}
        customerEmail={customerEmail}
        onDone={onDone}
      />
    </>
  );
}
