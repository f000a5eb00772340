import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';

import { correctPaymentMutation, type PaymentCorrect, type PaymentResponse } from '@/api';
import {
  Button,
  FormSelect,
  FormTextField,
  OfflineBanner,
  Sheet,
  SheetFooter,
  showToast,
  Text,
  useSheetDiscardGuard,
} from '@/components';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { requiredTextSchema } from '@/lib/validation';

import { useRefundAuthorization } from './useRefundAuthorization';

type Method = PaymentCorrect['method'];

const METHODS: Method[] = ['card', 'cash', 'cheque', 'voucher', 'giftcard', 'terminal'];

const SCHEMA = object({
  method: requiredTextSchema,
  reason: requiredTextSchema,
  giftCardCode: string().when('method', { is: 'giftcard', then: () => requiredTextSchema }),
});

function getRemainingCents(payment: PaymentResponse): number {
  return payment.amountCents - payment.excessCents - payment.refundedCents;
}

export function isCorrectable(payment: PaymentResponse): boolean {
  const { kind, status, method } = payment;
  const isReceived = kind === 'payment' && status === 'succeeded';
  return isReceived && method !== 'link' && method !== 'prepaid' && getRemainingCents(payment) > 0;
}

type CorrectTenderProps = { payments: PaymentResponse[]; onClose(): void };

function CorrectTenderForm(props: CorrectTenderProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormatter();
  const authorization = useRefundAuthorization();
  const [payments] = useState(props.payments.filter(isCorrectable));
  const write = useWrite(correctPaymentMutation(), {
    onError: authorization.handleError,
    onSuccess: () => {
      showToast('success', t('refunds.correct.done'));
      props.onClose();
    },
  });
  const form = useFormik({
    initialValues: {
      paymentId: payments.at(-1)?.id ?? '',
      method: '' as Method | '',
      giftCardCode: '',
      reason: '',
    },
    validationSchema: SCHEMA,
    onSubmit: async ({ paymentId, method, reason, giftCardCode }) => {
      if (!method) return;
      const body = { method, reason, giftCardCode: method === 'giftcard' ? giftCardCode : null };
      authorization.authorize(({ tillId, headers }) =>
        write.submit({ path: { payment_id: paymentId }, body: { ...body, tillId }, headers }),
      );
    },
  });
  useSheetDiscardGuard(form.values.reason !== '');
  const recordedMethod = payments.find(({ id }) => id === form.values.paymentId)?.method;

  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      <Text>{t('refunds.correct.message')}</Text>
      <FormSelect
        name="paymentId"
        label={t('refunds.correct.payment')}
        options={payments.map((payment) => ({
          value: payment.id,
          label: joinDetails(
            t(`checkout.methods.${payment.method}`),
            formatMoney(getRemainingCents(payment)),
          ),
          hint: formatDateTime(payment.createdAt),
        }))}
      />
      <FormSelect
        name="method"
        label={t('refunds.correct.method')}
        options={METHODS.filter((method) => method !== recordedMethod).map((value) => ({
          value,
          label: t(`checkout.methods.${value}`),
        }))}
      />
      {form.values.method === 'giftcard' && (
        <FormTextField
          name="giftCardCode"
          label={t('giftCards.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormTextField name="reason" label={t('refunds.reason')} />
      <SheetFooter>
        <Button
          label={t('refunds.correct.confirm')}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
      {authorization.sheets}
    </FormikProvider>
  );
}

export function CorrectTenderSheet(props: CorrectTenderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('refunds.correct.title')} onClose={props.onClose}>
      <CorrectTenderForm {...props} />
    </Sheet>
  );
}
