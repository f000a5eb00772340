import { type ReactElement, useState } from 'react';

import { type ReservationDetail, type ReservationUpdate, updateReservationMutation } from '@/api';
import { showToast } from '@/components';
import { useWrite } from '@/features/data';
import {
  CapacityRefusalSheet,
  getReservationKey,
  useCapacityRefusal,
} from '@/features/reservations';
import { useHasPermission } from '@/features/workspace';

import type { SheetProps } from './types';

export function useCanEdit(reservation: ReservationDetail): boolean {
  return useHasPermission('reservation.edit') && reservation.status !== 'cancelled';
}

type ReservationEdit = {
  saveChanges(changes: Omit<ReservationUpdate, 'version'>): void;
  isPending: boolean;
  /** Render it: it appears when the change exceeds the slot's capacity. */
  refusalSheet: ReactElement;
};

/** Saves against the version that was on screen when the sheet opened. */
export function useReservationEdit(
  { reservation, onClose }: SheetProps,
  successMessage: string,
): ReservationEdit {
  const [version] = useState(reservation.version);
  const path = { reservation_id: reservation.id };
  const capacity = useCapacityRefusal<{ path: typeof path; body: ReservationUpdate }>();
  const update = useWrite(updateReservationMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
    onError: capacity.handleError,
    onReload: onClose,
    onSuccess: () => {
      showToast('success', successMessage);
      onClose();
    },
  });
  return {
    saveChanges: (changes) => update.submit({ path, body: { ...changes, version } }),
    isPending: update.isPending,
    refusalSheet: <CapacityRefusalSheet {...capacity} onOverride={update.submit} />,
  };
}
