import { useTranslation } from 'react-i18next';

import type { ReservationDetail } from '@/api';
import type { IconName } from '@/components';
import { isCorrectable, useCanRefund } from '@/features/refunds';
import { hasStarted } from '@/features/slots';
import { useHasPermission } from '@/features/workspace';
import { useCurrentTime } from '@/lib/useCurrentTime';

import type { SheetName } from './types';
import { useCanEdit } from './useReservationEdit';

type Action = {
  sheetName: SheetName;
  title: string;
  icon: IconName;
  isOffered: boolean;
  blockedReason?: string;
  isDestructive?: boolean;
};

export function useReservationActions(reservation: ReservationDetail): Action[] {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { status } = reservation;
  const actions: Action[] = [
    {
      sheetName: 'note',
      title: t(reservation.note ? 'reservations.note.edit' : 'reservations.note.add'),
      icon: 'edit-3',
      isOffered: useCanEdit(reservation),
    },
    {
      sheetName: 'undoCheckIn',
      title: t('reservations.undoCheckIn.action'),
      icon: 'rotate-ccw',
      isOffered: useHasPermission('ticket.undo_check_in') && status === 'checked_in',
    },
    {
      sheetName: 'noShow',
      title: t('reservations.noShow.action'),
      icon: 'user-x',
      isOffered: useHasPermission('ticket.scan') && status === 'confirmed',
      blockedReason: hasStarted(reservation.slot, now) ? undefined : t('errors.slot_not_started'),
    },
    {
      sheetName: 'correctTender',
      title: t('refunds.correct.title'),
      icon: 'repeat',
      isOffered: useCanRefund() && reservation.payments.some(isCorrectable),
    },
    {
      sheetName: 'cancel',
      title: t('reservations.cancel.action'),
      icon: 'x-circle',
      isOffered: useHasPermission('reservation.cancel') && status !== 'cancelled',
      isDestructive: true,
    },
  ];
  return actions.filter((action) => action.isOffered);
}
