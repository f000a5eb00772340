import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { markNoShowMutation } from '@/api';
import { ConfirmSheet, showToast } from '@/components';
import { useWrite } from '@/features/data';
import { getCustomerName, getReservationKey } from '@/features/reservations';

import type { SheetProps } from '../types';

export function NoShowSheet({ reservation, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const noShow = useWrite(markNoShowMutation(), {
    updatedQueryKey: getReservationKey(reservation.id),
    onSuccess: () => {
      showToast('success', t('reservations.noShow.done'));
      onClose();
    },
    onReload: onClose,
  });
  return (
    <ConfirmSheet
      title={t('reservations.noShow.title')}
      message={t('reservations.noShow.message', { name: getCustomerName(reservation) })}
      confirmLabel={t('reservations.noShow.action')}
      isBusy={noShow.isPending}
      onConfirm={() =>
        noShow.submit({
          path: { reservation_id: reservation.id },
          body: { version: reservation.version },
        })
      }
      onClose={onClose}
    />
  );
}
