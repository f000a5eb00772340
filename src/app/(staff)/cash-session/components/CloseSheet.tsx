import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { type CashReport, closeCashSessionMutation, getCashReportQueryKey } from '@/api';
import {
  AmountRow,
  Button,
  Column,
  Counter,
  FormTextField,
  Notice,
  Row,
  Sheet,
  showToast,
  Text,
  ToggleRow,
  useSheetDiscardGuard,
} from '@/components';
import { describeVariance } from '@/features/cash-report';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { computeTotal, formatMoneyInput, parseMoney } from '@/lib/money';
import { useLanguage } from '@/lib/useLanguage';
import { moneySchema } from '@/lib/validation';

const DENOMINATIONS_CENTS = [20_000, 10_000, 5000, 2000, 1000, 500, 200, 100, 50, 20, 10, 5, 2, 1];
const SCHEMA = object({ counted: moneySchema });

function DenominationCounters(props: { onChange(totalCents: number): void }): ReactElement {
  const { formatShortMoney } = useFormatter();
  const [lines, setLines] = useState(
    DENOMINATIONS_CENTS.map((unitCents) => ({ unitCents, qty: 0 })),
  );

  function changeQuantity(unitCents: number, qty: number): void {
    const newLines = lines.map((line) =>
      line.unitCents === unitCents ? { unitCents, qty } : line,
    );
    setLines(newLines);
    props.onChange(computeTotal(newLines));
  }

  return (
    <Column gap="xs">
      {lines.map(({ unitCents, qty }) => (
        <Row key={unitCents}>
          <Text variant="bodyStrong" tabular grow>
            {formatShortMoney(unitCents)}
          </Text>
          <Counter
            label={formatShortMoney(unitCents)}
            value={qty}
            onChange={(value) => changeQuantity(unitCents, value)}
          />
        </Row>
      ))}
    </Column>
  );
}

type CloseSheetProps = { report: CashReport; onClose(): void };

function CloseForm({ report, onClose }: CloseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const [isCounting, setIsCounting] = useState(false);
  const path = { cash_session_id: report.id };
  const write = useWrite(closeCashSessionMutation(), {
    updatedQueryKey: getCashReportQueryKey({ path }),
    onSuccess: () => {
      showToast('success', t('drawers.close.done'));
      onClose();
    },
  });
  const form = useFormik({
    initialValues: { counted: '' },
    validationSchema: SCHEMA,
    onSubmit: ({ counted }) =>
      write.submit({ path, body: { countedCents: parseMoney(counted) ?? 0 } }),
  });
  useSheetDiscardGuard(form.dirty);
  const countedCents = parseMoney(form.values.counted);
  const varianceCents = countedCents === null ? null : countedCents - report.expectedCents;
  return (
    <FormikProvider value={form}>
      <Text>{t('drawers.close.message')}</Text>
      <ToggleRow
        label={t('drawers.close.countCoins')}
        value={isCounting}
        onChange={setIsCounting}
      />
      {isCounting && (
        <DenominationCounters
          onChange={(cents) =>
            void form.setFieldValue('counted', formatMoneyInput(cents, language))
          }
        />
      )}
      <FormTextField name="counted" label={t('drawers.counted')} kind="decimal" unit="€" />
      <AmountRow
        label={t('drawers.expected')}
        value={formatter.formatMoney(report.expectedCents)}
      />
      {varianceCents !== null && (
        <Notice
          variant={varianceCents === 0 ? 'success' : 'warning'}
          message={describeVariance(varianceCents, formatter).label}
        />
      )}
      <Button
        label={t('drawers.close.confirm')}
        isBusy={write.isPending}
        requiresConnection
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
}

export function CloseSheet(props: CloseSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('drawers.close.action')} onClose={props.onClose}>
      <CloseForm {...props} />
    </Sheet>
  );
}
