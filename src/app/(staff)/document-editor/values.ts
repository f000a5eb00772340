import type {
  CustomerResponse,
  DocumentDetail,
  DocumentUpdate,
  FreeLine,
  ReservationSummary,
} from '@/api';
import type { DisplayedLine } from '@/features/documents';
import type { LocalDate } from '@/lib/dates';

export type ReservationLine = DisplayedLine & { lineId: string };

export type EditedReservation = {
  id: string;
  ref: string;
  activityName: string;
  startsAt: string;
  lines: ReservationLine[];
};

export type DocumentValues = {
  customer: CustomerResponse | null;
  lines: FreeLine[];
  reservations: EditedReservation[];
  /** A sale is invoiced as it was paid, so its lines cannot be edited. */
  sale: { id: string; lines: DisplayedLine[] } | null;
  pricesIncludeVat: boolean;
  defaultVatRate: string;
  serviceDate: LocalDate | null;
  validUntil: LocalDate | null;
  dueDate: LocalDate | null;
  customerReference: string;
  note: string;
};

export const STANDARD_VAT_RATE = '20';

export const EMPTY_VALUES: DocumentValues = {
  customer: null,
  lines: [],
  reservations: [],
  sale: null,
  pricesIncludeVat: true,
  defaultVatRate: STANDARD_VAT_RATE,
  serviceDate: null,
  validUntil: null,
  dueDate: null,
  customerReference: '',
  note: '',
};

export function toValues(draft: DocumentDetail): DocumentValues {
  const { customer, pricesIncludeVat, serviceDate, validUntil, dueDate, saleId } = draft;
  const sharedLines = draft.lines.flatMap(({ lineId, ...line }) =>
    line.isShared && lineId ? [{ ...line, lineId }] : [],
  );
  return {
    ...EMPTY_VALUES,
    customer,
    pricesIncludeVat,
    serviceDate,
    validUntil,
    dueDate,
    customerReference: draft.customerReference,
    note: draft.note,
    lines: draft.lines
      .filter(({ isShared }) => !isShared)
      .map(({ label, qty, unitCents, vatRate, ticketTypeId, productId }) => ({
        label,
        qty,
        unitCents,
        vatRate,
        ticketTypeId,
        productId,
      })),
    sale: saleId ? { id: saleId, lines: sharedLines } : null,
    reservations: (saleId ? [] : draft.reservations).map((reservation) => ({
      ...reservation,
      lines: sharedLines.filter(({ reservationRef }) => reservationRef === reservation.ref),
    })),
  };
}

export function toEditedReservation({
  id,
  ref,
  slot,
  lines,
}: ReservationSummary): EditedReservation {
  return {
    id,
    ref,
    activityName: slot.activityName,
    startsAt: slot.startsAt,
    lines: lines.map((line) => ({
      lineId: line.id,
      label: `${slot.activityName} – ${line.label}`,
      qty: line.qty,
      unitCents: line.unitCents ?? 0,
      amountCents: line.totalCents ?? 0,
    })),
  };
}

export function toContent(
  values: DocumentValues,
  customerId: string,
): Omit<DocumentUpdate, 'version'> {
  const { customer: _customer, defaultVatRate: _rate, reservations, sale, ...content } = values;
  return {
    ...content,
    customerId,
    saleId: sale?.id,
    reservationIds: reservations.map(({ id }) => id),
    // The server keeps only the prices that differ from the reservation's.
    negotiatedPrices: reservations
      .flatMap(({ lines }) => lines)
      .map(({ lineId, unitCents }) => ({ lineId, unitCents })),
  };
}

export function listAllLines({ sale, reservations, lines }: DocumentValues): DisplayedLine[] {
  return [...(sale?.lines ?? []), ...reservations.flatMap((item) => item.lines), ...lines];
}

export function hasSharedLines({ sale, reservations }: DocumentValues): boolean {
  return sale !== null || reservations.length > 0;
}
