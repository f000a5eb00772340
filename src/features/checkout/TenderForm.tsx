import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPaymentMutation,
  type PaymentCreate,
  type PaymentMethod,
  type PaymentResponse,
} from '@/api';
import {
  Button,
  ChoiceTile,
  type IconName,
  OfflineBanner,
  Row,
  TextButton,
  TextField,
} from '@/components';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { parseMoney } from '@/lib/money';

import { CashReceived } from './CashReceived';

const TENDERS: { method: PaymentMethod; icon: IconName }[] = [
  { method: 'cash', icon: 'euro' },
  { method: 'cheque', icon: 'edit-3' },
];

type TenderFormProps = {
  target: Pick<PaymentCreate, 'targetType' | 'targetId'>;
  balanceCents: number;
  onPaid(payment: PaymentResponse): void;
};

/** Takes one payment: the whole balance, or a share of it. */
export function TenderForm({ target, balanceCents, onPaid }: TenderFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const [shareText, setShareText] = useState<string | null>(null);
  const [tenderedCents, setTenderedCents] = useState<number | null>(balanceCents);
  const [chequeNumber, setChequeNumber] = useState('');
  const payment = useWrite(createPaymentMutation(), { onSuccess: onPaid });

  const shareCents = shareText === null ? balanceCents : (parseMoney(shareText) ?? 0);
  const isShareValid = shareCents > 0 && shareCents <= balanceCents;
  const isCashShort = method === 'cash' && (tenderedCents ?? 0) < shareCents;

  function changeShare(text: string): void {
    setShareText(text);
    setTenderedCents(parseMoney(text));
  }

  function submitPayment(): void {
    const details =
      method === 'cash' ? { tenderedCents } : { externalRef: chequeNumber.trim() || null };
    payment.submit({ body: { ...target, method, amountCents: shareCents, ...details } });
  }

  return (
    <>
      <Row role="radiogroup" aria-label={t('checkout.method')}>
        {TENDERS.map((tender) => (
          <ChoiceTile
            key={tender.method}
            label={t(`checkout.methods.${tender.method}`)}
            icon={tender.icon}
            isSelected={tender.method === method}
            onPress={() => setMethod(tender.method)}
          />
        ))}
      </Row>
      {shareText !== null && (
        <TextField
          label={t('checkout.share')}
          kind="decimal"
          unit="€"
          autoFocus
          value={shareText}
          error={
            shareText && !isShareValid
              ? t('validation.amountUpTo', { amount: formatMoney(balanceCents) })
              : undefined
          }
          onChangeText={changeShare}
        />
      )}
      {method === 'cash' && isShareValid && (
        <CashReceived
          key={shareCents}
          dueCents={shareCents}
          tenderedCents={tenderedCents}
          onChange={setTenderedCents}
        />
      )}
      {method === 'cheque' && (
        <TextField
          label={t('checkout.chequeNumber')}
          kind="code"
          value={chequeNumber}
          onChangeText={setChequeNumber}
        />
      )}
      <OfflineBanner />
      <Button
        label={t(`checkout.confirm.${method}`, { amount: formatMoney(shareCents) })}
        disabled={!isShareValid || isCashShort}
        isBusy={payment.isPending}
        requiresConnection
        onPress={submitPayment}
      />
      {shareText === null && (
        <TextButton label={t('checkout.payPart')} onPress={() => changeShare('')} />
      )}
    </>
  );
}
