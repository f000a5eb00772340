import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listSlotGuidesOptions } from '@/api';
import { Text } from '@/components';

export function SlotGuides({ slotId }: { slotId: string }): ReactElement | null {
  const { t } = useTranslation();
  const guides = useQuery(listSlotGuidesOptions({ path: { slot_id: slotId } })).data?.items ?? [];
  if (guides.length === 0) return null;
  const names = guides.map(({ displayName }) => displayName).join(', ');
  return <Text variant="metadata">{t('schedule.guides', { count: guides.length, names })}</Text>;
}
