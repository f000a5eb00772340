import type { CancellationAction, CancellationReason } from '@/api';
import type { IconName } from '@/components';

export const ACTION_ICONS: Record<CancellationAction, IconName> = {
  move: 'calendar',
  refund: 'corner-up-left',
  gift_card: 'gift',
  keep: 'check',
};

export const REASON_ICONS: Record<CancellationReason, IconName> = {
  weather: 'cloud-lightning',
  breakdown: 'tool',
  staffing: 'user-x',
  other: 'more-horizontal',
};
