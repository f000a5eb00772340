import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar, Button, ListRow, Sheet, Touchable } from '@/components';
import { useWorkspace } from '@/features/workspace';
import { joinDetails } from '@/lib/text';
import { lockDevice } from '@/stores/tillStore';

import { LanguageField } from './LanguageField';
import { SignOutSheet } from './SignOutSheet';

export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const { member } = useWorkspace();
  const { tillId } = member;
  const [openSheet, setOpenSheet] = useState<'account' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Touchable
        aria-label={t('shell.account')}
        onPress={() => setOpenSheet('account')}
        style={styles.button}
      >
        <Avatar name={member.displayName} />
      </Touchable>
      {openSheet === 'account' && (
        <Sheet title={t('shell.account')} onClose={closeSheet}>
          <ListRow
            leading={<Avatar name={member.displayName} size={48} />}
            title={member.displayName}
            subtitle={joinDetails(t(`shell.roles.${member.role}`), member.email)}
          />
          <LanguageField />
          {tillId && (
            <Button label={t('pin.lock.action')} icon="lock" onPress={() => lockDevice(tillId)} />
          )}
          <Button
            label={t('shell.signOut')}
            icon="log-out"
            variant="secondary"
            onPress={() => setOpenSheet('signOut')}
          />
        </Sheet>
      )}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { padding: 5 },
});
