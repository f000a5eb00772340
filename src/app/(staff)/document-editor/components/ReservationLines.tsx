import { FormikProvider, useFormik, useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { Button, Column, FormTextField, IconButton, Row, Sheet, Text } from '@/components';
import { LineRow } from '@/features/documents';
import { useFormatter } from '@/features/workspace';
import { formatMoneyInput, parseMoney } from '@/lib/money';
import { joinDetails } from '@/lib/text';
import { useLanguage } from '@/lib/useLanguage';
import { moneySchema } from '@/lib/validation';

import type { DocumentValues, EditedReservation, ReservationLine } from '../values';

const SCHEMA = object({ price: moneySchema });

function PriceForm(props: { line: ReservationLine; onSave(cents: number): void }): ReactElement {
  const { t } = useTranslation();
  const { label, qty, unitCents } = props.line;
  const form = useFormik({
    initialValues: { price: formatMoneyInput(unitCents, useLanguage()) },
    validationSchema: SCHEMA,
    onSubmit: ({ price }) => props.onSave(parseMoney(price) ?? unitCents),
  });
  return (
    <FormikProvider value={form}>
      <Text variant="bodyStrong">{`${qty} × ${label}`}</Text>
      <FormTextField
        name="price"
        kind="decimal"
        unit="€"
        label={t('documentEditor.line.grossPrice')}
        hint={t('documentEditor.negotiatedHint')}
      />
      <Button label={t('common.done')} onPress={form.submitForm} />
    </FormikProvider>
  );
}

/** Quantities come from the reservation; only the prices can be negotiated here. */
export function ReservationLines(props: {
  reservation: EditedReservation;
  index: number;
}): ReactElement {
  const { id, ref, startsAt, lines } = props.reservation;
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { values, setFieldValue } = useFormikContext<DocumentValues>();
  const [editedLine, setEditedLine] = useState<ReservationLine | null>(null);

  function savePrice(line: ReservationLine, unitCents: number): void {
    setEditedLine(null);
    if (unitCents === line.unitCents) return;
    void setFieldValue(`reservations.${props.index}.lines.${lines.indexOf(line)}`, {
      ...line,
      unitCents,
      amountCents: line.qty * unitCents,
    });
  }

  function removeReservation(): void {
    void setFieldValue(
      'reservations',
      values.reservations.filter((reservation) => reservation.id !== id),
    );
  }

  return (
    <Column gap="none">
      <Row>
        <Text variant="metadataStrong" color="textSecondary" grow>
          {joinDetails(t('reservations.reference', { ref }), formatDateTime(startsAt))}
        </Text>
        <IconButton
          icon="x"
          label={t('documentEditor.removeReservation', { ref })}
          color="textSecondary"
          onPress={removeReservation}
        />
      </Row>
      {lines.map((line) => (
        <LineRow key={line.lineId} line={line} onPress={() => setEditedLine(line)} />
      ))}
      {editedLine && (
        <Sheet title={t('documentEditor.negotiatedPrice')} onClose={() => setEditedLine(null)}>
          <PriceForm line={editedLine} onSave={(cents) => savePrice(editedLine, cents)} />
        </Sheet>
      )}
    </Column>
  );
}
