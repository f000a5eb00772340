import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/features/shell';
import { SlotDetail, useSlotQuery } from '@/features/slot-detail';
import type { PageProps } from '@/lib/navigation';

export function SlotPage({ route }: PageProps<'Slot'>): ReactElement {
  const { t } = useTranslation();
  const { slotId } = route.params;
  return (
    <DetailScreen title={useSlotQuery(slotId).data?.activityName ?? t('booking.steps.slot')}>
      <SlotDetail slotId={slotId} />
    </DetailScreen>
  );
}
