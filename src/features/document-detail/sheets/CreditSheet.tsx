import { type FormikErrors, FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createCreditNoteMutation, type CreditedLine } from '@/api';
import {
  Button,
  FormTextField,
  SegmentedControl,
  Sheet,
  SheetFooter,
  Text,
  useSheetDiscardGuard,
} from '@/components';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { parseMoney } from '@/lib/money';
import { useStackNavigation } from '@/lib/navigation';

import type { SheetProps } from '../types';
import { useDocumentEdit } from '../useDocumentEdit';

/** `amounts` holds the typed text by id of invoice line. */
type CreditValues = { scope: 'whole' | 'part'; amounts: Record<string, string>; note: string };

function listCreditedLines(amounts: CreditValues['amounts']): CreditedLine[] {
  return Object.entries(amounts)
    .map(([id, text]) => ({ id, amountCents: parseMoney(text) ?? 0 }))
    .filter(({ amountCents }) => amountCents > 0);
}

function CreditForm(props: SheetProps & { onIssued(documentId: string): void }): ReactElement {
  const { document } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { path, version } = useDocumentEdit(props);
  const lines = document.lines.filter(({ uncreditedCents }) => uncreditedCents > 0);
  const write = useWrite(createCreditNoteMutation(), {
    onReload: props.onClose,
    onSuccess: ({ id }) => props.onIssued(id),
  });

  function validateAmounts({ scope, amounts }: CreditValues): FormikErrors<CreditValues> {
    const errors = lines
      .filter(({ id, uncreditedCents }) => {
        const text = amounts[id]?.trim();
        return text && (parseMoney(text) ?? Infinity) > uncreditedCents;
      })
      .map(({ id, uncreditedCents }) => [
        id,
        t('validation.amountUpTo', { amount: formatMoney(uncreditedCents) }),
      ]);
    return scope === 'part' && errors.length > 0 ? { amounts: Object.fromEntries(errors) } : {};
  }

  const form = useFormik<CreditValues>({
    initialValues: {
      scope: 'whole',
      amounts: Object.fromEntries(lines.map(({ id }) => [id, ''])),
      note: '',
    },
    validate: validateAmounts,
    onSubmit: async ({ scope, amounts, note }) =>
      write.submit({
        path,
        body: { version, note, lines: scope === 'part' ? listCreditedLines(amounts) : null },
      }),
  });
  const { scope, amounts, note } = form.values;
  const partCents = listCreditedLines(amounts).reduce((sum, line) => sum + line.amountCents, 0);
  const amountCents = scope === 'part' ? partCents : document.totalCents - document.creditedCents;
  const wholeMessage = lines.some(({ isShared }) => isShared) ? 'wholeShared' : 'wholeMessage';
  useSheetDiscardGuard(note !== '' || partCents > 0);

  return (
    <FormikProvider value={form}>
      <SegmentedControl
        options={[
          { value: 'whole', label: t('documents.credit.whole') },
          { value: 'part', label: t('documents.credit.part') },
        ]}
        value={scope}
        onChange={(value) => void form.setFieldValue('scope', value)}
      />
      <Text>{t(`documents.credit.${scope === 'part' ? 'partMessage' : wholeMessage}`)}</Text>
      {scope === 'part' &&
        lines.map(({ id, label, uncreditedCents }) => (
          <FormTextField
            key={id}
            name={`amounts.${id}`}
            kind="decimal"
            unit="€"
            label={label}
            hint={t('documents.credit.upTo', { amount: formatMoney(uncreditedCents) })}
          />
        ))}
      <FormTextField name="note" label={t('documents.credit.reason')} />
      <SheetFooter>
        <Button
          label={t('documents.credit.confirm', { amount: formatMoney(amountCents) })}
          variant="danger"
          disabled={amountCents === 0}
          isBusy={write.isPending}
          requiresConnection
          onPress={form.submitForm}
        />
      </SheetFooter>
    </FormikProvider>
  );
}

export function CreditSheet(props: SheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <Sheet title={t('documents.types.credit_note')} onClose={props.onClose}>
      <CreditForm
        {...props}
        onIssued={(documentId) => {
          props.onClose();
          navigation.navigate('Document', { documentId });
        }}
      />
    </Sheet>
  );
}
