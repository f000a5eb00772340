import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ActivityDay } from '@/api';
import { Badge, Column, ListRow, Sheet, Skeleton, Text } from '@/components';
import { QueryView } from '@/features/data';
import { getSlotStatus, useSlotsQuery } from '@/features/slots';
import { useFormatter } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';
import { joinDetails } from '@/lib/text';
import { useCurrentTime } from '@/lib/useCurrentTime';

export function ActivityDaySheet(props: { day: ActivityDay; onClose(): void }): ReactElement {
  const { day, onClose } = props;
  const { t } = useTranslation();
  const { formatDateHeading, formatTimeRange } = useFormatter();
  const navigation = useStackNavigation();
  const now = useCurrentTime();
  const query = useSlotsQuery(day.businessDate);
  return (
    <Sheet title={day.activityName} onClose={onClose}>
      <Column gap="none">
        <Text variant="overline">{formatDateHeading(day.businessDate, 'long')}</Text>
        <QueryView query={query} skeleton={<Skeleton cardCount={2} />}>
          {(slots) =>
            slots
              .filter((slot) => slot.activityId === day.activityId && slot.status !== 'cancelled')
              .map((slot) => (
                <ListRow
                  key={slot.id}
                  title={formatTimeRange(slot)}
                  subtitle={joinDetails(
                    t('slots.bookedCount', { count: slot.bookedCount }),
                    slot.isPrivate
                      ? t('slots.private')
                      : t('slots.placeCount', { count: slot.capacity }),
                  )}
                  trailing={<Badge {...getSlotStatus(slot, now)} />}
                  onPress={() => {
                    onClose();
                    navigation.navigate('Slot', { slotId: slot.id });
                  }}
                />
              ))
          }
        </QueryView>
      </Column>
    </Sheet>
  );
}
