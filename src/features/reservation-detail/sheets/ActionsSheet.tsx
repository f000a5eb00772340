import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, ListRow, OfflineBanner, Sheet } from '@/components';
import { useIsOnline } from '@/stores/connectionStore';

import type { SheetProps } from '../types';
import { useReservationActions } from '../useReservationActions';

export function ActionsSheet({ reservation, openSheet, onClose }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Sheet title={t('reservations.reference', { ref: reservation.ref })} onClose={onClose}>
      <OfflineBanner />
      <Column gap="none">
        {useReservationActions(reservation).map(
          ({ sheetName, title, icon, blockedReason, isDestructive }) => (
            <ListRow
              key={sheetName}
              title={title}
              subtitle={blockedReason}
              icon={icon}
              isDestructive={isDestructive}
              disabled={!isOnline || Boolean(blockedReason)}
              onPress={() => openSheet(sheetName)}
            />
          ),
        )}
      </Column>
    </Sheet>
  );
}
