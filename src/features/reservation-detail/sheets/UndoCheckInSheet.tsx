import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { undoCheckInMutation } from '@/api';
import { ConfirmSheet, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { countUsedTickets, getReservationKey } from '@/features/reservations';

import type { SheetProps } from '../types';

export function UndoCheckInSheet({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const [usedCount] = useState(() => countUsedTickets(reservation));
  const undo = useWrite(undoCheckInMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
    onSuccess: () => {
      showToast('success', t('reservations.undoCheckIn.done'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      title={t('reservations.undoCheckIn.title')}
      message={t('reservations.undoCheckIn.message', { count: usedCount })}
      confirmLabel={t('reservations.undoCheckIn.action')}
      isBusy={undo.isPending}
      onConfirm={() => undo.submit({ path: { reservation_id: reservation.id }, body: {} })}
      onClose={onClose}
    />
  );
}
