import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPaymentMutation,
  type PaymentCreate,
  type PaymentTargetResponse,
  type Tender,
} from '@/api';
import { getProblem, isOutcomeUnknown } from '@/api/errors';
import { useWrite } from '@/features/data';
import { usePrinter } from '@/features/printing';
import { type TillChoice, TillChoiceSheet, useCurrentTill } from '@/features/till';
import { playHapticFeedback } from '@/services/haptics';

import { useCheckoutStore } from './checkoutStore';
import { useTenders } from './tenders';

type PaymentControls = {
  submitTender(tender: Tender): void;
  /** True until `target` shows the payment, so that a stale balance is never paid again. */
  isBusy: boolean;
  /** True when the server may have recorded a payment that `target` does not show. */
  isUnanswered: boolean;
  /** The till whose cash session the payments join, once known. */
  tillId: string | undefined;
  tillSheet: ReactElement | null;
};

/** Posts tenders, and asks which till takes them when several are open and none is this device's. */
export function usePayment(target: PaymentTargetResponse): PaymentControls {
  const { t } = useTranslation();
  const tenders = useTenders(target);
  const deviceTill = useCurrentTill();
  const printer = usePrinter();
  const [chosenTillId, setChosenTillId] = useState<string>();
  const [tillPrompt, setTillPrompt] = useState<{ tills: TillChoice[]; body: PaymentCreate }>();
  const [lastPaymentId, setLastPaymentId] = useState<string>();
  const [isUnanswered, setIsUnanswered] = useState(false);
  const isDeviceTillOpen = deviceTill?.cashSession && deviceTill.locationId === target.locationId;
  const tillId = isDeviceTillOpen ? deviceTill.id : chosenTillId;

  const write = useWrite(createPaymentMutation(), {
    onSuccess: (payment) => {
      setLastPaymentId(payment.id);
      setIsUnanswered(false);
      if (payment.status === 'pending') {
        useCheckoutStore.setState({ unchargedPaymentId: payment.id });
        return;
      }
      playHapticFeedback('success');
      const tender = tenders.find(({ method }) => method === payment.method);
      if (tender?.opensDrawer && payment.tillId === deviceTill?.id) printer.openDrawer();
    },
    onError: (error, { body }) => {
      if (isOutcomeUnknown(error)) setIsUnanswered(true);
      const problem = getProblem(error);
      if (problem?.code === 'cash_session_required') setChosenTillId(undefined);
      if (problem?.code !== 'till_required') return false;
      setTillPrompt({ tills: problem.values.tills as TillChoice[], body });
      return true;
    },
  });

  const isStale = lastPaymentId && !target.payments.some(({ id }) => id === lastPaymentId);
  const { targetType, targetId } = target;
  return {
    submitTender: (tender) => write.submit({ body: { targetType, targetId, tillId, ...tender } }),
    isBusy: write.isPending || Boolean(isStale),
    isUnanswered,
    tillId,
    tillSheet: tillPrompt ? (
      <TillChoiceSheet
        title={t('checkout.chooseTill')}
        tills={tillPrompt.tills}
        onSelect={(id) => {
          setChosenTillId(id);
          write.submit({ body: { ...tillPrompt.body, tillId: id } });
        }}
        onClose={() => setTillPrompt(undefined)}
      />
    ) : null,
  };
}
