import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Notice, ScrollPage } from '@/components';
import { DetailScreen } from '@/features/shell';
import { SetPinSheet } from '@/features/till';
import { useWorkspace } from '@/features/workspace';

export function OwnPinPage(): ReactElement {
  const { t } = useTranslation();
  const { id, displayName, hasPin, isDelegated } = useWorkspace().member;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <DetailScreen title={t('pin.own.title')}>
      <ScrollPage>
        <EmptyState
          icon="key"
          variant={hasPin ? 'success' : 'brand'}
          title={t(hasPin ? 'pin.own.isSet' : 'pin.own.isNotSet')}
          message={t('pin.own.message')}
          action={{
            label: t(hasPin ? 'pin.change' : 'pin.set'),
            disabled: isDelegated,
            requiresConnection: true,
            onPress: () => setIsEditing(true),
          }}
        />
        {isDelegated && <Notice message={t('pin.own.delegated')} />}
      </ScrollPage>
      {isEditing && (
        <SetPinSheet memberId={id} displayName={displayName} onClose={() => setIsEditing(false)} />
      )}
    </DetailScreen>
  );
}
