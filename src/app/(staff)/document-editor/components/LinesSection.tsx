import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FreeLine } from '@/api';
import { AmountRow, Column, Divider, ListRow, Section, Text, TotalRow } from '@/components';
import { LineRow } from '@/features/documents';
import { useFormatter, useHasPermission } from '@/features/workspace';
import { parsePercentage } from '@/lib/numbers';
import { computeAddedVat, removeVat } from '@/lib/vat';

import { type DocumentValues, listAllLines, STANDARD_VAT_RATE } from '../values';
import { CatalogSheet } from './CatalogSheet';
import { LineSheet } from './LineSheet';
import { ReservationLines } from './ReservationLines';
import { ReservationSheet } from './ReservationSheet';

/** `index` is the list's length for a line that is being added. */
type EditedLine = { index: number; line: FreeLine };

function Totals({ values }: { values: DocumentValues }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const amountCents = listAllLines(values)
    .map((line) => line.amountCents ?? line.qty * line.unitCents)
    .reduce((total, cents) => total + cents, 0);
  const vatCents = values.pricesIncludeVat ? 0 : computeAddedVat(values.lines);
  return (
    <>
      {!values.pricesIncludeVat && (
        <>
          <AmountRow label={t('documents.netTotal')} value={formatMoney(amountCents)} />
          <AmountRow label={t('documentEditor.vat')} value={formatMoney(vatCents)} />
        </>
      )}
      <TotalRow label={t('documents.total')} value={formatMoney(amountCents + vatCents)} />
    </>
  );
}

export function LinesSection(): ReactElement {
  const { t } = useTranslation();
  const { values, errors, submitCount, setFieldValue } = useFormikContext<DocumentValues>();
  const { customer, lines, reservations, sale, pricesIncludeVat } = values;
  const canViewReservations = useHasPermission('reservation.view');
  const [picker, setPicker] = useState<'catalog' | 'reservation' | null>(null);
  const [edited, setEdited] = useState<EditedLine | null>(null);
  const hasLines = listAllLines(values).length > 0;
  const reservationBlocker =
    (!customer && t('documentEditor.customerFirst')) ||
    (!pricesIncludeVat && t('documentEditor.grossPricesOnly'));

  function addFreeLine(): void {
    const vatRate = parsePercentage(values.defaultVatRate) ?? STANDARD_VAT_RATE;
    setEdited({ index: lines.length, line: { label: '', qty: 1, unitCents: 0, vatRate } });
  }

  function addCatalogLine(line: FreeLine): void {
    const unitCents = pricesIncludeVat ? line.unitCents : removeVat(line.unitCents, line.vatRate);
    setPicker(null);
    setEdited({ index: lines.length, line: { ...line, unitCents } });
  }

  function replaceLine(index: number, ...replacements: FreeLine[]): void {
    setEdited(null);
    void setFieldValue('lines', [
      ...lines.slice(0, index),
      ...replacements,
      ...lines.slice(index + 1),
    ]);
  }

  return (
    <Section title={t(pricesIncludeVat ? 'documents.grossLines' : 'documents.netLines')}>
      {sale?.lines.map((line, index) => (
        <LineRow key={index} line={line} />
      ))}
      {reservations.map((reservation, index) => (
        <ReservationLines key={reservation.id} reservation={reservation} index={index} />
      ))}
      {lines.map((line, index) => (
        <LineRow key={index} line={line} onPress={() => setEdited({ index, line })} />
      ))}
      {hasLines && <Divider />}
      <Column gap="none">
        <ListRow
          icon="tag"
          title={t('documentEditor.addCatalogLine')}
          onPress={() => setPicker('catalog')}
        />
        <ListRow icon="plus" title={t('documentEditor.addFreeLine')} onPress={addFreeLine} />
        {canViewReservations && !sale && (
          <ListRow
            icon="bookmark"
            title={t('documentEditor.addReservation')}
            subtitle={reservationBlocker || undefined}
            disabled={Boolean(reservationBlocker)}
            onPress={() => setPicker('reservation')}
          />
        )}
      </Column>
      {submitCount > 0 && typeof errors.lines === 'string' && (
        <Text variant="metadata" color="errorText" role="alert">
          {errors.lines}
        </Text>
      )}
      {hasLines && <Totals values={values} />}
      {picker === 'catalog' && (
        <CatalogSheet
          serviceDate={values.serviceDate}
          onSelect={addCatalogLine}
          onClose={() => setPicker(null)}
        />
      )}
      {picker === 'reservation' && customer && (
        <ReservationSheet
          customerId={customer.id}
          excludedIds={reservations.map(({ id }) => id)}
          onSelect={(added) => {
            setPicker(null);
            void setFieldValue('reservations', [...reservations, added]);
          }}
          onClose={() => setPicker(null)}
        />
      )}
      {edited && (
        <LineSheet
          line={edited.line}
          pricesIncludeVat={pricesIncludeVat}
          onSave={(line) => replaceLine(edited.index, line)}
          onRemove={edited.index < lines.length ? () => replaceLine(edited.index) : undefined}
          onClose={() => setEdited(null)}
        />
      )}
    </Section>
  );
}
