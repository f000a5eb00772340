import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { checkInTargetMutation, getAdmissionOptions, getAdmissionQueryKey } from '@/api';
import { Button, Notice } from '@/components';
import { useWrite } from '@/features/data';

import type { CheckoutTarget } from './types';

type CheckInNowProps = { target: CheckoutTarget; startsAutomatically: boolean };

/** Admits the holders of the target's tickets for today, without a scan. */
export function CheckInNow({ target, startsAutomatically }: CheckInNowProps): ReactElement | null {
  const { t } = useTranslation();
  const request = { path: { target_type: target.targetType, target_id: target.targetId } };
  const admission = useQuery({ ...getAdmissionOptions(request), staleTime: 0 }).data;
  const checkIn = useWrite(checkInTargetMutation(), {
    updatedQueryKey: getAdmissionQueryKey(request),
  });

  const startCheckIn = useEffectEvent(() => checkIn.submit(request));
  useEffect(() => {
    if (startsAutomatically) startCheckIn();
  }, [startsAutomatically]);

  if (!admission) return null;
  if (admission.admissibleCount > 0) {
    return (
      <Button
        label={t('checkout.checkInNow', { count: admission.admissibleCount })}
        icon="check-circle"
        variant="secondary"
        isBusy={checkIn.isPending}
        requiresConnection
        onPress={() => checkIn.submit(request)}
      />
    );
  }
  if (admission.usedCount === 0) return null;
  return (
    <Notice variant="success" message={t('checkout.checkedIn', { count: admission.usedCount })} />
  );
}
