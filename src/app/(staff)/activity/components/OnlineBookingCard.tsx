import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getWidgetSettingsOptions } from '@/api';
import { Card, ListRow } from '@/components';
import { useStackNavigation } from '@/lib/navigation';

/** Leads to the online booking settings while the location's widget is turned off. */
export function OnlineBookingCard({ locationId }: { locationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { data } = useQuery(getWidgetSettingsOptions({ path: { location_id: locationId } }));
  if (!data || data.enabled) return null;
  return (
    <Card>
      <ListRow
        icon="globe"
        title={t('activities.openOnlineBooking')}
        subtitle={t('activities.openOnlineBookingHint')}
        onPress={() => navigation.navigate('OnlineBooking')}
      />
    </Card>
  );
}
