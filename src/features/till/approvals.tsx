import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createApprovalMutation, listApproversOptions, type PinHolder } from '@/api';
import { Message, PinKeypad, Sheet, Skeleton, Text } from '@/components';
import { QueryView, useWrite } from '@/features/data';
import { useWorkspace } from '@/features/workspace';
import { playHapticFeedback } from '@/services/haptics';
import { useIsOnline } from '@/stores/connectionStore';

import { describePinError } from './pinErrors';
import { StaffPicker } from './StaffPicker';

const REASON_KEYS = {
  'reservation.override_capacity': 'pin.approval.override',
  'sale.discount': 'pin.approval.discount',
  'payment.refund': 'pin.approval.refund',
} as const;

type ApprovablePermission = keyof typeof REASON_KEYS;

type ApprovalRequest = { permission: ApprovablePermission; onApproved(approvalId: string): void };

function ApprovalForm(props: ApprovalRequest & { approvers: PinHolder[] }): ReactElement {
  const { approvers, permission } = props;
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const isOnline = useIsOnline();
  const [memberId, setMemberId] = useState(approvers.length === 1 ? approvers[0]?.id : undefined);
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string>();
  const write = useWrite(createApprovalMutation(), {
    onSuccess: ({ id }) => props.onApproved(id),
    onError: (failure) => {
      playHapticFeedback('error');
      setPin('');
      setError(describePinError(failure));
      return true;
    },
  });
  return (
    <>
      <Text centered>{t(REASON_KEYS[permission])}</Text>
      <StaffPicker members={approvers} selectedId={memberId} onSelect={setMemberId} />
      <PinKeypad
        value={pin}
        onChange={setPin}
        onSubmit={() =>
          memberId && write.submit({ body: { memberId, pin, permission, locationId: location.id } })
        }
        submitLabel={t('pin.approval.approve')}
        error={isOnline ? error : t('network.offlineTitle')}
        disabled={!memberId || !isOnline}
        isBusy={write.isPending}
      />
    </>
  );
}

function ApprovalSheet(props: ApprovalRequest & { onClose(): void }): ReactElement {
  const { onClose, ...request } = props;
  const { t } = useTranslation();
  const { location } = useWorkspace();
  const query = useQuery(
    listApproversOptions({ query: { locationId: location.id, permission: request.permission } }),
  );
  return (
    <Sheet title={t('pin.approval.title')} onClose={onClose}>
      <QueryView query={query} skeleton={<Skeleton cardCount={1} lineCount={4} />}>
        {({ items }) =>
          items.length > 0 ? (
            <ApprovalForm {...request} approvers={items} />
          ) : (
            <Message
              icon="key"
              title={t('pin.approval.nobodyTitle')}
              message={t('pin.approval.nobodyMessage')}
              action={{ label: t('common.goBack'), onPress: onClose }}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}

type Approval = {
  /** Calls back at once, without an id, if the member holds the permission. */
  request(permission: ApprovablePermission, onApproved: (approvalId?: string) => void): void;
  /** Render it: it asks for a manager's PIN. */
  sheet: ReactElement | null;
};

export function useApproval(): Approval {
  const { member } = useWorkspace();
  const [request, setRequest] = useState<ApprovalRequest | null>(null);
  return {
    request: (permission, onApproved) =>
      member.permissions.includes(permission)
        ? onApproved()
        : setRequest({ permission, onApproved }),
    sheet: request && (
      <ApprovalSheet
        permission={request.permission}
        onApproved={(approvalId) => {
          setRequest(null);
          request.onApproved(approvalId);
        }}
        onClose={() => setRequest(null)}
      />
    ),
  };
}

export type ApprovalHeaders = { 'Approval-Id'?: string };

/** The headers with which one request consumes the given approvals. */
export function toApprovalHeaders(...approvalIds: (string | null | undefined)[]): ApprovalHeaders {
  const value = approvalIds.filter(Boolean).join(',');
  return value ? { 'Approval-Id': value } : {};
}
