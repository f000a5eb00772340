import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Permission, SlotResponse } from '@/api';
import { Divider, ListRow } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

const REQUIRED_PERMISSIONS: Permission[] = [
  'slot.close',
  'reservation.edit',
  'reservation.cancel',
  'payment.refund',
  'amount.view',
  'customer.view',
];

/** Opens the slot's cancellation: its form, or its result once it is made. */
export function CancelSlotRow({ slot }: { slot: SlotResponse }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { permissions } = useWorkspace().member;
  const reason = slot.cancellationReason;
  const canCancel = REQUIRED_PERMISSIONS.every((permission) => permissions.includes(permission));
  const openCancellation = (): void => navigation.navigate('CancelSlot', { slotId: slot.id });
  if (!reason && (!canCancel || slot.status === 'cancelled')) return null;
  return (
    <>
      <Divider />
      {reason ? (
        <ListRow
          icon="x-octagon"
          title={t(`slotCancellation.cancelledFor.${reason}`)}
          subtitle={canCancel ? t('slotCancellation.result.open') : undefined}
          isDestructive
          onPress={canCancel ? openCancellation : undefined}
        />
      ) : (
        <ListRow
          icon="x-octagon"
          title={t('slotCancellation.action')}
          isDestructive
          onPress={openCancellation}
        />
      )}
    </>
  );
}
