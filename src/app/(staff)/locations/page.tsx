import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listLocationsOptions, type LocationResponse } from '@/api';
import { Card, CardList, FloatingButton, ListRow, Section } from '@/components';
import { QueryView, useRefresh } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useWorkspace } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { RestoreSheet } from './components/RestoreSheet';

function ArchivedLocations(props: { onSelect(location: LocationResponse): void }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    ...listLocationsOptions({ query: { includeArchived: true } }),
    select: ({ items }) => items.filter(({ archived }) => archived),
  });
  return (
    <QueryView query={query} skeleton={null}>
      {(locations) =>
        locations.length > 0 && (
          <Section title={t('settings.locations.archived')}>
            {locations.map((location) => (
              <ListRow
                key={location.id}
                icon="archive"
                title={location.name}
                subtitle={t('settings.locations.restore.hint')}
                onPress={() => props.onSelect(location)}
              />
            ))}
          </Section>
        )
      }
    </QueryView>
  );
}

export function LocationsPage({ navigation }: PageProps<'Locations'>): ReactElement {
  const { t } = useTranslation();
  const [restoredLocation, setRestoredLocation] = useState<LocationResponse>();
  return (
    <DetailScreen isOrganizationWide title={t('settings.locations.title')}>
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
        footer={<ArchivedLocations onSelect={setRestoredLocation} />}
        hasFloatingButton
        onRefresh={useRefresh()}
      />
      <FloatingButton
        label={t('settings.locations.add')}
        icon="plus"
        requiresConnection
        onPress={() => navigation.navigate('LocationEditor')}
      />
      {restoredLocation && (
        <RestoreSheet location={restoredLocation} onClose={() => setRestoredLocation(undefined)} />
      )}
    </DetailScreen>
  );
}
