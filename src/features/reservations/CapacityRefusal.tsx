import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeError, getProblem } from '@/api/errors';
import { Button, ConfirmSheet, Sheet, Text } from '@/components';
import { type ApprovalHeaders, toApprovalHeaders, useApproval } from '@/features/till';
import { useHasPermission } from '@/features/workspace';

type OverridableRequest = { body: { overrideCapacity?: boolean }; headers?: ApprovalHeaders };

type Limit = 'capacity' | 'partySize' | 'private' | 'resource';

type Refusal<Request> = { limit: Limit; message: string; request: Request };

type CapacityRefusal<Request> = {
  refusal: Refusal<Request> | null;
  /** Pass as the `onError` of the write. */
  handleError(error: unknown, request: Request): boolean;
  clearRefusal(): void;
};

function findLimit(error: unknown): Limit | undefined {
  const problem = getProblem(error);
  if (problem?.code === 'party_too_small') return 'partySize';
  if (problem?.code !== 'capacity_exceeded') return undefined;
  if (problem.values.isTaken) return 'private';
  return problem.values.resourceName ? 'resource' : 'capacity';
}

export function useCapacityRefusal<Request extends OverridableRequest>(): CapacityRefusal<Request> {
  const [refusal, setRefusal] = useState<Refusal<Request> | null>(null);
  return {
    refusal,
    clearRefusal: () => setRefusal(null),
    handleError: (error, request) => {
      const limit = findLimit(error);
      if (limit) setRefusal({ limit, message: describeError(error), request });
      return limit !== undefined;
    },
  };
}

type CapacityRefusalSheetProps<Request> = CapacityRefusal<Request> & {
  onOverride(request: Request): void;
};

/** Explains a capacity refusal, and offers the override, by a manager's PIN if need be. */
export function CapacityRefusalSheet<Request extends OverridableRequest>(
  props: CapacityRefusalSheetProps<Request>,
): ReactElement | null {
  const { refusal, clearRefusal, onOverride } = props;
  const { t } = useTranslation();
  const canOverride = useHasPermission('reservation.override_capacity');
  const approval = useApproval();
  if (!refusal) return null;
  const { limit, message, request } = refusal;
  const title = t(`booking.limits.${limit}.title`);

  function overrideCapacity(approvalId?: string): void {
    clearRefusal();
    onOverride({
      ...request,
      body: { ...request.body, overrideCapacity: true },
      headers: toApprovalHeaders(request.headers?.['Approval-Id'], approvalId),
    });
  }

  if (approval.sheet) return approval.sheet;
  if (!canOverride) {
    return (
      <Sheet title={title} onClose={clearRefusal}>
        <Text>{`${message} ${t('booking.askManager')}`}</Text>
        <Button label={t('common.goBack')} onPress={clearRefusal} />
        <Button
          label={t('pin.approval.ask')}
          icon="key"
          variant="secondary"
          requiresConnection
          onPress={() => approval.request('reservation.override_capacity', overrideCapacity)}
        />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={title}
      message={`${message} ${t(`booking.limits.${limit}.consequence`)}`}
      confirmLabel={t(limit === 'capacity' ? 'booking.override' : 'booking.overrideRule')}
      isDestructive
      onConfirm={overrideCapacity}
      onClose={clearRefusal}
    />
  );
}
