import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Icon, IconButton, Sheet, Text, Touchable } from '@/components';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useWorkspace } from '@/features/workspace';
import { useBreakpoint } from '@/lib/useBreakpoint';
import { lockDevice } from '@/stores/tillStore';

import { useCurrentTill, useTillStaff } from './queries';
import { SetPinSheet } from './SetPinSheet';

function NotOnStaffSheet(props: { tillId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const canBeUnlocked = useTillStaff(props.tillId)?.items.some(({ hasPin }) => hasPin);
  return (
    <Sheet title={t('pin.lock.notOnStaffTitle')} onClose={props.onClose}>
      <Text>{t(canBeUnlocked ? 'pin.lock.notOnStaff' : 'pin.lock.noStaff')}</Text>
      {canBeUnlocked && (
        <Button label={t('pin.lock.anyway')} icon="lock" onPress={() => lockDevice(props.tillId)} />
      )}
      <Button label={t('common.goBack')} variant="secondary" onPress={props.onClose} />
    </Sheet>
  );
}

/** Shows the PIN pad. A member who could not unlock the till again is told first. */
export function LockButton(): ReactElement | null {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const { isTablet } = useBreakpoint();
  const till = useCurrentTill();
  const [openSheet, setOpenSheet] = useState<'setPin' | 'notOnStaff' | null>(null);
  if (!till) return null;

  const closeSheet = (): void => setOpenSheet(null);
  const requestLock = (): void => {
    if (!till.memberIds.includes(member.id)) setOpenSheet('notOnStaff');
    else if (!member.hasPin) setOpenSheet('setPin');
    else lockDevice(till.id);
  };

  return (
    <>
      {isTablet ? (
        <Touchable aria-label={t('pin.lock.action')} onPress={requestLock} style={styles.pill}>
          <Icon name="lock" size={16} color="headerForeground" />
          <Text variant="label" color="headerForeground">
            {t('pin.lock.short')}
          </Text>
        </Touchable>
      ) : (
        <IconButton
          icon="lock"
          label={t('pin.lock.action')}
          color="headerForeground"
          onPress={requestLock}
        />
      )}
      {openSheet === 'notOnStaff' && <NotOnStaffSheet tillId={till.id} onClose={closeSheet} />}
      {openSheet === 'setPin' && (
        <SetPinSheet
          memberId={member.id}
          displayName={member.displayName}
          onClose={closeSheet}
          onSaved={() => lockDevice(till.id)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.pill,
  },
});
