import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components';
import { useHasPermission } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

export function EmptyCatalog(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="package"
      title={t('selling.emptyTitle')}
      message={t('selling.emptyMessage')}
      action={
        useHasPermission('inventory.manage') && {
          label: t('inventory.addProduct'),
          icon: 'plus',
          requiresConnection: true,
          onPress: () => navigation.navigate('ProductEditor'),
        }
      }
    />
  );
}
