import type { ReactElement } from 'react';

import type { SlotResponse } from '@/api';
import { ProgressBar } from '@/components';

import { isTakenByParty } from './slotLimits';

export function OccupancyBar({ slot }: { slot: SlotResponse }): ReactElement {
  return (
    <ProgressBar
      total={isTakenByParty(slot) ? slot.bookedCount : slot.capacity}
      segments={[
        { value: slot.checkedInCount, tone: 'primary' },
        { value: slot.bookedCount - slot.checkedInCount, tone: 'success' },
      ]}
    />
  );
}
