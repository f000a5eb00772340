import { type FormikProps, FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { type CashReport, createCashMovementMutation, getCashReportQueryKey } from '@/api';
import { describeError, getProblem } from '@/api/errors';
import {
  Button,
  FormTextField,
  OfflineBanner,
  SegmentedControl,
  Sheet,
  SheetFooter,
  showToast,
  useSheetDiscardGuard,
} from '@/components';
import { showFieldErrors, useWrite } from '@/features/data';
import { usePrinter } from '@/features/printing';
import { useCurrentTill } from '@/features/till';
import { parseMoney } from '@/lib/money';
import { positiveMoneySchema, requiredTextSchema } from '@/lib/validation';

const DIRECTIONS = ['out', 'in'] as const;

type MovementValues = { direction: (typeof DIRECTIONS)[number]; amount: string; reason: string };

const INITIAL_VALUES: MovementValues = { direction: 'out', amount: '', reason: '' };
const SCHEMA = object({
  amount: positiveMoneySchema,
  reason: requiredTextSchema,
});

type MovementSheetProps = { report: CashReport; onClose(): void };

function MovementForm({ report, onClose }: MovementSheetProps): ReactElement {
  const { t } = useTranslation();
  const deviceTill = useCurrentTill();
  const printer = usePrinter();
  const path = { cash_session_id: report.id };
  const write = useWrite(createCashMovementMutation(), {
    updatedQueryKey: getCashReportQueryKey({ path }),
    onSuccess: () => {
      if (report.tillId === deviceTill?.id) printer.openDrawer();
      showToast('success', t('drawers.movement.done'));
      onClose();
    },
    onError: (error): boolean => {
      if (getProblem(error)?.code !== 'cash_insufficient') return showFieldErrors(form, error);
      form.setFieldError('amount', describeError(error));
      return true;
    },
  });
  const form: FormikProps<MovementValues> = useFormik({
    initialValues: INITIAL_VALUES,
    validationSchema: SCHEMA,
    onSubmit: ({ amount, ...values }) =>
      write.submit({ path, body: { ...values, amountCents: parseMoney(amount) ?? 0 } }),
  });
  const { direction, amount, reason } = form.values;
  useSheetDiscardGuard(Boolean(amount || reason));
  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      <SegmentedControl
        options={DIRECTIONS.map((value) => ({
          value,
          label: t(`drawers.movement.${value}.label`),
        }))}
        value={direction}
        onChange={(value) => void form.setFieldValue('direction', value)}
      />
      <FormTextField name="amount" label={t('drawers.movement.amount')} kind="decimal" unit="€" />
      <FormTextField
        name="reason"
        label={t('drawers.movement.reason')}
        hint={t(`drawers.movement.${direction}.hint`)}
      />
      <SheetFooter>
        <Button
          label={t(`drawers.movement.${direction}.confirm`)}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function MovementSheet(props: MovementSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('drawers.movement.action')} onClose={props.onClose}>
      <MovementForm {...props} />
    </Sheet>
  );
}
