import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, CardList, FloatingButton, ListRow } from '@/components';
import { useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

export function LocationsPage({ navigation }: PageProps<'Locations'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('settings.locations.title')}>
      <CardList
        items={useWorkspace().locations}
        renderItem={({ id, name, address }) => (
          <Card>
            <ListRow
              icon="map-pin"
              title={name}
              subtitle={address.replaceAll('\n', ', ')}
              onPress={() => navigation.navigate('LocationEditor', { locationId: id })}
            />
          </Card>
        )}
        hasFloatingButton
        onRefresh={useRefresh()}
      />
      <FloatingButton
        label={t('settings.locations.add')}
        icon="plus"
        onPress={() => navigation.navigate('LocationEditor')}
      />
    </DetailScreen>
  );
}
