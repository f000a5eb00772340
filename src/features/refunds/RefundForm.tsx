import { skipToken, useQuery } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createRefundMutation,
  type PaymentTargetResponse,
  type RefundResponse,
  type RefundTender,
  sdk,
} from '@/api';
import { describeError, isOutcomeUnknown } from '@/api/errors';
import {
  AmountRow,
  Button,
  Column,
  FormSelect,
  FormTextField,
  Notice,
  OfflineBanner,
  SegmentedControl,
  SheetFooter,
  TextButton,
  useSheetDiscardGuard,
} from '@/components';
import { useWrite } from '@/features/data';
import { usePrinter } from '@/features/printing';
import { useCurrentTill } from '@/features/till';
import { useFormatter } from '@/features/workspace';
import { useLanguage } from '@/lib/useLanguage';
import { playHapticFeedback } from '@/services/haptics';

import { RefundLines } from './RefundLines';
import {
  buildRefundRequest,
  createInitialValues,
  createSchema,
  listRefundableLines,
  type RefundValues,
} from './refundValues';
import { useRefundAuthorization } from './useRefundAuthorization';

const OTHER_METHODS = ['cash', 'card', 'giftcard', 'cheque', 'transfer'] as const;

function TenderRows({ tenders }: { tenders: RefundTender[] }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  return (
    <Column gap="xs">
      {tenders.map(({ method, originalMethod, amountCents }, index) => (
        <AmountRow
          key={index}
          label={
            method === 'giftcard' && originalMethod !== 'giftcard'
              ? t('refunds.newGiftCard')
              : t(`checkout.methods.${method}`)
          }
          value={formatMoney(amountCents)}
        />
      ))}
      {tenders.length === 0 && <Notice message={t('refunds.nothingPaid')} />}
      {tenders.some(({ originalMethod }) => originalMethod === 'voucher') && (
        <Notice message={t('refunds.voucherHint')} />
      )}
    </Column>
  );
}

type RefundFormProps = { target: PaymentTargetResponse; onRefunded(refund: RefundResponse): void };

export function RefundForm({ target, onRefunded }: RefundFormProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatMoney } = useFormatter();
  const authorization = useRefundAuthorization();
  const deviceTill = useCurrentTill();
  const printer = usePrinter();
  const [initialValues] = useState(() => createInitialValues(target, language));
  const write = useWrite(createRefundMutation(), {
    onError: authorization.handleError,
    onSuccess: (refund) => {
      playHapticFeedback('success');
      const isDrawerNeeded = refund.payments.some(
        ({ method, tillId }) => method === 'cash' && tillId === deviceTill?.id,
      );
      if (isDrawerNeeded) printer.openDrawer();
      onRefunded(refund);
    },
  });
  const form = useFormik<RefundValues>({
    initialValues,
    validationSchema: createSchema(target, language),
    onSubmit: async (values) => {
      const request = buildRefundRequest(target, values);
      if (!request) return;
      const body = { ...request, restock: values.restock, reason: values.reason.trim() || null };
      authorization.authorize(({ tillId, headers }) =>
        write.submit({ body: { ...body, tillId }, headers }),
      );
    },
  });
  useSheetDiscardGuard(form.values.reason !== '');

  const request = buildRefundRequest(target, form.values);
  const preview = useQuery({
    queryKey: [{ tags: ['payments'] }, 'refundPreview', request],
    queryFn: request
      ? async () => (await sdk.previewRefund({ body: request, throwOnError: true })).data
      : skipToken,
    gcTime: 0,
  });
  const lines = listRefundableLines(target);
  const { scope, method } = form.values;
  const { overpaymentCents, refundableCents } = target;

  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      {lines.length > 0 && refundableCents > 0 && (
        <SegmentedControl
          options={[
            { value: 'lines', label: t('refunds.byItems') },
            { value: 'amount', label: t('refunds.byAmount') },
          ]}
          value={scope}
          onChange={(value) => void form.setFieldValue('scope', value)}
        />
      )}
      {scope === 'lines' ? (
        <RefundLines lines={lines} />
      ) : (
        <FormTextField
          name="amount"
          label={t('refunds.amount')}
          hint={
            overpaymentCents > 0
              ? t('refunds.overpaymentHint', { amount: formatMoney(overpaymentCents) })
              : t('refunds.amountHint', { amount: formatMoney(refundableCents) })
          }
          kind="decimal"
          unit="€"
        />
      )}
      <FormSelect
        name="method"
        label={t('refunds.method')}
        options={[
          { value: null, label: t('refunds.originalMethods') },
          ...OTHER_METHODS.map((value) => ({ value, label: t(`checkout.methods.${value}`) })),
        ]}
      />
      <FormTextField
        name="reason"
        label={t(method ? 'refunds.reason' : 'refunds.optionalReason')}
      />
      {preview.error && <Notice variant="error" message={describeError(preview.error)} />}
      {isOutcomeUnknown(preview.error) && (
        <TextButton label={t('common.retry')} onPress={preview.refetch} />
      )}
      {preview.data && <TenderRows tenders={preview.data.tenders} />}
      <SheetFooter>
        <Button
          label={
            preview.data
              ? t('refunds.confirm', { amount: formatMoney(preview.data.amountCents) })
              : t('refunds.action')
          }
          variant="danger"
          disabled={!preview.isSuccess && (scope === 'lines' || request !== null)}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
      {authorization.sheets}
    </FormikProvider>
  );
}
