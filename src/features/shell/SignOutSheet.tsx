import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, Text } from '@/components';
import { useSignOut } from '@/features/workspace';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('shell.signOutTitle')} onClose={onClose}>
      <Text>{t('shell.signOutMessage')}</Text>
      <Button label={t('shell.signOut')} variant="danger" onPress={useSignOut()} />
      <Button label={t('common.goBack')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
