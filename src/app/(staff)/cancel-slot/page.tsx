import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailSkeleton } from '@/components';
import { QueryPage } from '@/features/data';
import { DetailScreen } from '@/features/shell';
import { useSlotQuery } from '@/features/slot-detail';
import { useRecordLocation } from '@/features/workspace';
import type { PageProps } from '@/lib/navigation';

import { type CancellationDefaults, CancellationForm } from './components/CancellationForm';
import { CancellationResult } from './components/CancellationResult';

/** Shows the form until the slot is cancelled, here or elsewhere, and then the result. */
export function CancelSlotPage({ route, navigation }: PageProps<'CancelSlot'>): ReactElement {
  const { t } = useTranslation();
  const { slotId } = route.params;
  const query = useSlotQuery(slotId);
  useRecordLocation(query.data?.locationId);
  // Carried from one slot to the next, so that closing an afternoon needs no retyping.
  const [defaults, setDefaults] = useState<CancellationDefaults>({
    reason: 'weather',
    message: '',
    action: 'refund',
  });
  const [cancelledSlotId, setCancelledSlotId] = useState<string>();
  const isCancelled = slotId === cancelledSlotId || query.data?.status === 'cancelled';
  return (
    <DetailScreen
      title={t(isCancelled ? 'slotCancellation.result.title' : 'slotCancellation.title')}
    >
      <QueryPage query={query} skeleton={<DetailSkeleton />}>
        {(slot) =>
          isCancelled ? (
            <CancellationResult
              slot={slot}
              onCancelAnother={(nextSlotId, { reason, message }) => {
                setDefaults({ ...defaults, reason, message });
                navigation.setParams({ slotId: nextSlotId });
              }}
            />
          ) : (
            <CancellationForm
              key={slot.id}
              slot={slot}
              defaults={defaults}
              onCancelled={(action) => {
                setDefaults({ ...defaults, action });
                setCancelledSlotId(slot.id);
              }}
            />
          )
        }
      </QueryPage>
    </DetailScreen>
  );
}
