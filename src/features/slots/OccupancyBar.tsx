import type { ReactElement } from 'react';

import type { SlotResponse } from '@/api';
import { ProgressBar } from '@/components';

export function OccupancyBar({ slot }: { slot: SlotResponse }): ReactElement {
  return (
    <ProgressBar
      total={slot.capacity}
      segments={[
        { value: slot.checkedInCount, tone: 'primary' },
        { value: slot.bookedCount - slot.checkedInCount, tone: 'success' },
      ]}
    />
  );
}
