import { useQuery } from '@tanstack/react-query';
import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listActivitiesOptions } from '@/api';
import { Section, Text, ToggleRow } from '@/components';
import { QueryView } from '@/features/data';
import { useWorkspace } from '@/features/workspace';

export function AllowedActivities(): ReactElement {
  const { t } = useTranslation();
  const locationId = useWorkspace().location.id;
  const query = useQuery({
    ...listActivitiesOptions({ query: { locationId } }),
    select: ({ items }) => items.filter(({ archived }) => !archived),
  });
  const [{ value: allowedIds }, , helpers] = useField<string[]>('activityIds');

  function setAllowed(activityId: string, isAllowed: boolean): void {
    const otherIds = allowedIds.filter((id) => id !== activityId);
    void helpers.setValue(isAllowed ? [...otherIds, activityId].sort() : otherIds);
  }

  return (
    <QueryView query={query}>
      {(activities) => (
        <Section title={t('onlineBooking.activities')}>
          {activities.length === 0 && <Text>{t('onlineBooking.noActivities')}</Text>}
          {activities.map(({ id, name, ticketTypes }) => (
            <ToggleRow
              key={id}
              label={name}
              hint={
                ticketTypes.some(({ staffOnly, archived }) => !staffOnly && !archived)
                  ? undefined
                  : t('onlineBooking.noPublicTicketType')
              }
              value={allowedIds.includes(id)}
              onChange={(isAllowed) => setAllowed(id, isAllowed)}
            />
          ))}
        </Section>
      )}
    </QueryView>
  );
}
