import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityResponse, ResourceUseResponse, ResourceWithUses } from '@/api';
import { ListRow, Section, Skeleton, Text, TextButton } from '@/components';
import { QueryView } from '@/features/data';
import { useResourcesQuery } from '@/features/resources';
import { useHasPermission } from '@/features/workspace';
import { joinDetails } from '@/lib/text';

import { ResourceUseSheet } from './ResourceUseSheet';

export function ResourcesSection({ activity }: { activity: ActivityResponse }): ReactElement {
  const { t } = useTranslation();
  const canEdit = useHasPermission('catalog.manage');
  const query = useResourcesQuery(activity.locationId);
  const [sheet, setSheet] = useState<{ resourceUse?: ResourceUseResponse } | null>(null);

  function describeUse(resource: ResourceWithUses, resourceUse: ResourceUseResponse): string {
    const { basis, quantity, resetMin } = resourceUse;
    return joinDetails(
      t(`resources.use.summary.${basis}`, { quantity }),
      resetMin > 0 && t('resources.use.summary.reset', { resetMin }),
      resource.quantity > 1 && t('resources.total', { quantity: resource.quantity }),
    );
  }

  function renderUses(resources: ResourceWithUses[]): ReactElement {
    const rows = resources.flatMap((resource) =>
      resource.uses
        .filter(({ activityId }) => activityId === activity.id)
        .map((resourceUse) => (
          <ListRow
            key={resourceUse.id}
            icon="box"
            title={resource.name}
            subtitle={describeUse(resource, resourceUse)}
            onPress={canEdit ? () => setSheet({ resourceUse }) : undefined}
          />
        )),
    );
    return rows.length > 0 ? <>{rows}</> : <Text>{t('resources.use.empty')}</Text>;
  }

  const addButton = canEdit && query.data && (
    <TextButton
      label={t('activities.addItem')}
      accessibilityLabel={t('resources.use.add')}
      onPress={() => setSheet({})}
    />
  );
  return (
    <Section title={t('resources.title')} action={addButton}>
      <QueryView query={query} skeleton={<Skeleton cardCount={1} lineCount={1} />}>
        {renderUses}
      </QueryView>
      {sheet && query.data && (
        <ResourceUseSheet
          {...sheet}
          activityId={activity.id}
          resources={query.data}
          onClose={() => setSheet(null)}
        />
      )}
    </Section>
  );
}
