import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getProblem } from '@/api/errors';
import {
  type ApprovalHeaders,
  type TillChoice,
  TillChoiceSheet,
  toApprovalHeaders,
  useApproval,
  useCurrentTill,
} from '@/features/till';

type Authorization = { tillId: string | undefined; headers: ApprovalHeaders };

type SendRequest = (authorization: Authorization) => void;

type RefundAuthorization = {
  /** Calls `sendRequest` once a manager has approved, and again if a till had to be chosen. */
  authorize(sendRequest: SendRequest): void;
  /** For `useWrite`'s `onError`. */
  handleError(error: unknown): boolean;
  sheets: ReactElement;
};

/** Collects the prerequisites of a refund: the permission or its approval, and a till. */
export function useRefundAuthorization(): RefundAuthorization {
  const { t } = useTranslation();
  const approval = useApproval();
  const deviceTill = useCurrentTill();
  // Both are kept, so that repeating an unanswered request reuses its idempotency key.
  const [approvalId, setApprovalId] = useState<string>();
  const [chosenTillId, setChosenTillId] = useState<string>();
  const [lastRequest, setLastRequest] = useState<{ send: SendRequest }>();
  const [openTills, setOpenTills] = useState<TillChoice[]>();
  const tillId = deviceTill?.cashSession ? deviceTill.id : chosenTillId;

  function authorize(send: SendRequest): void {
    setLastRequest({ send });
    if (approvalId) return send({ tillId, headers: toApprovalHeaders(approvalId) });
    approval.request('payment.refund', (id) => {
      setApprovalId(id);
      send({ tillId, headers: toApprovalHeaders(id) });
    });
  }

  function handleError(error: unknown): boolean {
    const problem = getProblem(error);
    if (problem?.code === 'approval_invalid') setApprovalId(undefined);
    if (problem?.code === 'cash_session_required') setChosenTillId(undefined);
    if (problem?.code !== 'till_required') return false;
    setOpenTills(problem.values.tills as TillChoice[]);
    return true;
  }

  const sheets = (
    <>
      {approval.sheet}
      {openTills && (
        <TillChoiceSheet
          title={t('refunds.chooseTill')}
          tills={openTills}
          onSelect={(id) => {
            setChosenTillId(id);
            lastRequest?.send({ tillId: id, headers: toApprovalHeaders(approvalId) });
          }}
          onClose={() => setOpenTills(undefined)}
        />
      )}
    </>
  );
  return { authorize, handleError, sheets };
}
