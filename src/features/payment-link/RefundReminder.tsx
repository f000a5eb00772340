import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type LinkRefund,
  listLinkRefundsOptions,
  listOverpaymentsOptions,
  type Overpayment,
} from '@/api';
import { Card, DetailLine, Icon } from '@/components';
import { useHasPermission, useWorkspace } from '@/features/workspace';
import { useStackNavigation } from '@/lib/navigation';

/** Leaves out the overpayments that the online refunds already list in full. */
function countOtherOverpayments(overpayments: Overpayment[], linkRefunds: LinkRefund[]): number {
  return overpayments.filter(({ targetId, amountCents }) => {
    const onlineCents = linkRefunds
      .filter((refund) => refund.kind === 'overpayment' && refund.targetId === targetId)
      .reduce((sum, refund) => sum + refund.amountCents, 0);
    return amountCents > onlineCents;
  }).length;
}

function ReminderCard({ text, onPress }: { text: string; onPress(): void }): ReactElement {
  return (
    <Card tone="warning" onPress={onPress}>
      <DetailLine
        icon="rotate-ccw"
        text={text}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
    </Card>
  );
}

/** Links to the outstanding online refunds and overpayments, for members who may refund. */
export function RefundReminder(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const query = { locationId: useWorkspace().location.id };
  const enabled = useHasPermission('payment.refund');
  const linkRefunds = useQuery({ ...listLinkRefundsOptions({ query }), enabled }).data?.items;
  const overpayments = useQuery({ ...listOverpaymentsOptions({ query }), enabled }).data?.items;
  const linkCount = linkRefunds?.length ?? 0;
  const otherCount =
    overpayments && linkRefunds ? countOtherOverpayments(overpayments, linkRefunds) : 0;
  return (
    <>
      {linkCount > 0 && (
        <ReminderCard
          text={t('linkRefunds.waiting', { count: linkCount })}
          onPress={() => navigation.navigate('LinkRefunds')}
        />
      )}
      {otherCount > 0 && (
        <ReminderCard
          text={t('overpayments.waiting', { count: otherCount })}
          onPress={() => navigation.navigate('Overpayments')}
        />
      )}
    </>
  );
}
