import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listLinkRefundsOptions } from '@/api';
import { Card, DetailLine, Icon } from '@/components';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

/** Tells a manager that online payments must go back, since nobody is at the desk to ask. */
export function RefundReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const locationId = useWorkspace().location.id;
  const enabled = useHasPermission('payment.refund');
  const { data } = useQuery({ ...listLinkRefundsOptions({ query: { locationId } }), enabled });
  if (!data?.items.length) return null;
  return (
    <Card tone="warning" onPress={() => navigation.navigate('LinkRefunds')}>
      <DetailLine
        icon="rotate-ccw"
        text={t('linkRefunds.waiting', { count: data.items.length })}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
    </Card>
  );
}
