import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { type CashReport, closeCashSessionMutation, getCashReportQueryKey } from '@/api';
import {
  Badge,
  Button,
  FormTextField,
  OfflineBanner,
  Row,
  Sheet,
  SheetFooter,
  showToast,
  Text,
  ToggleRow,
  TotalRow,
  useSheetDiscardGuard,
} from '@/components';
import { describeVariance } from '@/features/cash-report';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { computeTotal, formatMoneyInput, parseMoney } from '@/lib/money';
import { useLanguage } from '@/lib/useLanguage';
import { moneySchema } from '@/lib/validation';
import { playHapticFeedback } from '@/services/haptics';

import {
  type DenominationCount,
  DenominationCounters,
  INITIAL_COUNTS,
} from './DenominationCounters';

const SCHEMA = object({ counted: moneySchema });

type CloseSheetProps = { report: CashReport; onClose(): void };

function CloseForm({ report, onClose }: CloseSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
  const [isCounting, setIsCounting] = useState(false);
  const [counts, setCounts] = useState(INITIAL_COUNTS);
  const path = { cash_session_id: report.id };
  const write = useWrite(closeCashSessionMutation(), {
    updatedQueryKey: getCashReportQueryKey({ path }),
    onSuccess: () => {
      playHapticFeedback('success');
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

  function changeCounts(newCounts: DenominationCount[]): void {
    setCounts(newCounts);
    void form.setFieldValue('counted', formatMoneyInput(computeTotal(newCounts), language));
  }

  return (
    <FormikProvider value={form}>
      <OfflineBanner />
      <Text>{t('drawers.close.message')}</Text>
      <TotalRow label={t('drawers.expected')} value={formatter.formatMoney(report.expectedCents)} />
      <FormTextField name="counted" label={t('drawers.counted')} kind="decimal" unit="€" />
      <ToggleRow
        label={t('drawers.close.countCoins')}
        value={isCounting}
        onChange={setIsCounting}
      />
      {isCounting && <DenominationCounters counts={counts} onChange={changeCounts} />}
      <SheetFooter>
        {countedCents !== null && (
          <Row aria-live="polite">
            <Text variant="title" tabular grow>
              {formatter.formatMoney(countedCents)}
            </Text>
            <Badge {...describeVariance(countedCents - report.expectedCents, formatter)} />
          </Row>
        )}
        <Button
          label={t('drawers.close.confirm')}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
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
