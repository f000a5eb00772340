import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { object } from 'yup';

import type { FreeLine } from '@/api';
import {
  Button,
  Column,
  FormTextField,
  Row,
  Sheet,
  SheetFooter,
  TextButton,
  useSheetDiscardGuard,
} from '@/components';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { formatDecimal, parsePercentage } from '@/lib/numbers';
import { useLanguage } from '@/lib/useLanguage';
import {
  createIntegerSchema,
  moneySchema,
  percentageSchema,
  requiredTextSchema,
} from '@/lib/validation';

const MAX_QUANTITY = 2000;
const SCHEMA = object({
  label: requiredTextSchema,
  qty: createIntegerSchema(1, MAX_QUANTITY),
  price: moneySchema,
  vatRate: percentageSchema,
});

type LineSheetProps = {
  line: FreeLine;
  pricesIncludeVat: boolean;
  onSave(line: FreeLine): void;
  /** Absent while the line is being added. */
  onRemove?(): void;
  onClose(): void;
};

function LineForm({ line, pricesIncludeVat, onSave, onRemove }: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const form = useFormik({
    initialValues: {
      label: line.label,
      qty: String(line.qty),
      price: line.label ? formatMoneyInput(line.unitCents, language) : '',
      vatRate: formatDecimal(line.vatRate, language),
    },
    validationSchema: SCHEMA,
    onSubmit: ({ label, qty, price, vatRate }) =>
      onSave({
        ...line,
        label: label.trim(),
        qty: Number(qty),
        unitCents: parseMoney(price) ?? line.unitCents,
        vatRate: parsePercentage(vatRate) ?? line.vatRate,
      }),
  });
  useSheetDiscardGuard(form.dirty);
  return (
    <FormikProvider value={form}>
      <FormTextField name="label" label={t('documentEditor.line.label')} />
      <FormTextField
        name="price"
        kind="decimal"
        unit="€"
        label={t(`documentEditor.line.${pricesIncludeVat ? 'grossPrice' : 'netPrice'}`)}
      />
      <Row gap="md" style={styles.fields}>
        <Column grow>
          <FormTextField name="qty" kind="integer" label={t('documentEditor.line.qty')} />
        </Column>
        <Column grow>
          <FormTextField
            name="vatRate"
            kind="decimal"
            unit="%"
            label={t('documentEditor.line.vatRate')}
          />
        </Column>
      </Row>
      {onRemove && (
        <TextButton label={t('documentEditor.line.remove')} color="errorText" onPress={onRemove} />
      )}
      <SheetFooter>
        <Button
          label={t(onRemove ? 'common.done' : 'documentEditor.line.add')}
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function LineSheet(props: LineSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`documentEditor.line.${props.onRemove ? 'editTitle' : 'newTitle'}`)}
      onClose={props.onClose}
    >
      <LineForm {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
});
