import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { leaveTillMutation } from '@/api';
import { Column, ConfirmSheet, IconButton, ListRow, Sheet } from '@/components';
import { useWrite } from '@/features/data';
import { useHasPermission, useSignOut, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { selectTill } from '@/stores/tillStore';

import { LastSaleRow } from './LastSaleRow';
import { LockButton } from './LockButton';
import { useCurrentTill } from './queries';

export function LeaveTillSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const { isDelegated } = useWorkspace().member;
  const signOut = useSignOut();
  const write = useWrite(leaveTillMutation(), {
    onSuccess: ({ isSignedOut }) => {
      onClose();
      if (isSignedOut) signOut();
      else selectTill(null);
    },
  });
  return (
    <ConfirmSheet
      title={t('tills.leave.title')}
      message={t(isDelegated ? 'tills.leave.delegatedMessage' : 'tills.leave.message')}
      confirmLabel={t(isDelegated ? 'tills.leave.andSignOut' : 'tills.leave.action')}
      isDestructive={isDelegated}
      isBusy={write.isPending}
      onConfirm={() => write.submit({})}
      onClose={onClose}
    />
  );
}

/** The top bar's buttons for the device's till: its menu, and the lock. */
export function TillActions(): ReactElement | null {
  const { t } = useTranslation();
  const till = useCurrentTill();
  const [openSheet, setOpenSheet] = useState<'menu' | 'leave' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const navigation = useStackNavigation();
  const canOperate = useHasPermission('cash_session.operate');
  const canViewSales = useHasPermission('sale.view');
  if (!till) return null;
  const cashSessionId = till.cashSession?.id;
  return (
    <>
      <IconButton
        icon="more-horizontal"
        label={t('tills.menu')}
        color="headerForeground"
        onPress={() => setOpenSheet('menu')}
      />
      <LockButton />
      {openSheet === 'menu' && (
        <Sheet title={till.name} onClose={closeSheet}>
          <Column gap="none">
            {canOperate && cashSessionId && (
              <ListRow
                icon="inbox"
                title={t('drawers.report.drawer')}
                subtitle={t('drawers.menuHint')}
                onPress={() => {
                  closeSheet();
                  navigation.navigate('CashSession', { cashSessionId });
                }}
              />
            )}
            {canViewSales && (
              <>
                <LastSaleRow
                  till={till}
                  onSelect={(saleId) => {
                    closeSheet();
                    navigation.navigate('Sale', { saleId });
                  }}
                />
                <ListRow
                  icon="search"
                  title={t('tills.findSale')}
                  subtitle={t('tills.findSaleHint')}
                  onPress={() => {
                    closeSheet();
                    navigation.navigate('Sales');
                  }}
                />
              </>
            )}
            <ListRow
              icon="log-out"
              title={t('tills.leave.action')}
              subtitle={t('tills.leave.hint')}
              onPress={() => setOpenSheet('leave')}
            />
          </Column>
        </Sheet>
      )}
      {openSheet === 'leave' && <LeaveTillSheet onClose={closeSheet} />}
    </>
  );
}
