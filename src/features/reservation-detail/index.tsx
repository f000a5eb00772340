import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { ReservationDetail as Reservation } from '@/api';
import { Button, DetailSkeleton, Footer, ScrollPage } from '@/components';
import { HistorySection } from '@/features/audit/HistorySection';
import { CheckoutSheet } from '@/features/checkout';
import { QueryPage, useRefresh } from '@/features/data';
import { DocumentsSection } from '@/features/documents';
import { CorrectTenderSheet, RefundSheet, useCanRefund } from '@/features/refunds';
import {
  CheckInSheet,
  countUsedTickets,
  isAdmissible,
  useReservationQuery,
} from '@/features/reservations';
import { useFormatter, useHasPermission, useRecordLocation, useToday } from '@/features/workspace';
import { useCurrentTime } from '@/lib/useCurrentTime';

import { CustomerCard } from './sections/CustomerCard';
import { ParticipantsSection } from './sections/ParticipantsSection';
import { PaymentsSection } from './sections/PaymentsSection';
import { SlotSection } from './sections/SlotSection';
import { TicketsSection } from './sections/TicketsSection';
import { ActionsSheet } from './sheets/ActionsSheet';
import { CancelSheet } from './sheets/CancelSheet';
import { MoveSheet } from './sheets/MoveSheet';
import { NoShowSheet } from './sheets/NoShowSheet';
import { NoteSheet } from './sheets/NoteSheet';
import { QuantitiesSheet } from './sheets/QuantitiesSheet';
import { ResendSheet } from './sheets/ResendSheet';
import { ReservationDiscountSheet } from './sheets/ReservationDiscountSheet';
import { UndoCheckInSheet } from './sheets/UndoCheckInSheet';
import type { SheetName, SheetProps } from './types';

/** Below this width at font scale 1, the amount does not fit on a button beside "Check in". */
const MIN_WIDTH_FOR_AMOUNT = 360;

const SHEETS: Record<SheetName, ComponentType<SheetProps>> = {
  actions: ActionsSheet,
  cancel: CancelSheet,
  checkIn: ({ reservation, onClose }) => (
    <CheckInSheet reservationId={reservation.id} onClose={onClose} />
  ),
  checkout: ({ reservation, onClose }) => (
    <CheckoutSheet
      target={{ targetType: 'reservation', targetId: reservation.id }}
      onClose={onClose}
    />
  ),
  discount: ReservationDiscountSheet,
  correctTender: ({ reservation, onClose }) => (
    <CorrectTenderSheet payments={reservation.payments} onClose={onClose} />
  ),
  move: MoveSheet,
  noShow: NoShowSheet,
  note: NoteSheet,
  quantities: QuantitiesSheet,
  refund: ({ reservation, onClose }) => (
    <RefundSheet
      target={{ targetType: 'reservation', targetId: reservation.id }}
      onClose={onClose}
    />
  ),
  resend: ResendSheet,
  undoCheckIn: UndoCheckInSheet,
};

/** A pending sale or online booking is settled by its payment, and not by a document. */
function listDocumentTypes(reservation: Reservation): ('quote' | 'invoice')[] {
  const { status, source, isGroup, totalCents, balanceCents } = reservation;
  if (status === 'pending') return source === 'staff' ? ['quote', 'invoice'] : [];
  if (!totalCents) return [];
  return isGroup && status === 'confirmed' && balanceCents ? ['quote', 'invoice'] : ['invoice'];
}

function LoadedReservation({ reservation }: { reservation: Reservation }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const today = useToday();
  const now = useCurrentTime();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const balanceCents = reservation.balanceCents ?? 0;
  const canTakePayment = useHasPermission('payment.take') && balanceCents > 0;
  const canRefundExcess = useCanRefund() && balanceCents < 0;
  const hasMoneyAction = canTakePayment || canRefundExcess;
  const canCheckIn =
    useHasPermission('ticket.scan') &&
    isAdmissible(reservation, today, now) &&
    countUsedTickets(reservation) < reservation.participantCount;
  const { width, fontScale } = useWindowDimensions();
  const showsAmount = !canCheckIn || width / fontScale >= MIN_WIDTH_FOR_AMOUNT;
  const amount = formatMoney(Math.abs(balanceCents));
  const sectionProps = { reservation, openSheet: setSheetName };
  const OpenSheet = sheetName && SHEETS[sheetName];

  return (
    <>
      <ScrollPage onRefresh={useRefresh()}>
        <CustomerCard {...sectionProps} />
        <SlotSection {...sectionProps} />
        <ParticipantsSection {...sectionProps} />
        <PaymentsSection {...sectionProps} />
        <DocumentsSection
          subject={{ reservationId: reservation.id }}
          customerId={reservation.customerId}
          offeredTypes={listDocumentTypes(reservation)}
        />
        <TicketsSection {...sectionProps} />
        <HistorySection entries={reservation.history} />
      </ScrollPage>
      {(canCheckIn || hasMoneyAction) && (
        <Footer>
          {canCheckIn && (
            <Button
              label={t('reservations.checkIn.action')}
              variant={hasMoneyAction ? 'secondary' : 'primary'}
              grow={!hasMoneyAction}
              requiresConnection
              onPress={() => setSheetName('checkIn')}
            />
          )}
          {canTakePayment && (
            <Button
              label={showsAmount ? t('checkout.takePayment', { amount }) : t('checkIn.takePayment')}
              grow
              requiresConnection
              onPress={() => setSheetName('checkout')}
            />
          )}
          {canRefundExcess && (
            <Button
              label={showsAmount ? t('reservations.refund', { amount }) : t('refunds.action')}
              grow
              requiresConnection
              onPress={() => setSheetName('refund')}
            />
          )}
        </Footer>
      )}
      {OpenSheet && <OpenSheet {...sectionProps} onClose={() => setSheetName(null)} />}
    </>
  );
}

/** A reservation with its actions: a screen's content on a phone, and a pane on a tablet. */
export function ReservationDetail({ reservationId }: { reservationId: string }): ReactElement {
  const query = useReservationQuery(reservationId);
  useRecordLocation(query.data?.locationId);
  return (
    <QueryPage query={query} skeleton={<DetailSkeleton />}>
      {(reservation) => <LoadedReservation key={reservation.id} reservation={reservation} />}
    </QueryPage>
  );
}
