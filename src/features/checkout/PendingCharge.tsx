import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { type PaymentResponse, resolvePaymentMutation } from '@/api';
import { Button, Message, OfflineBanner, SheetFooter } from '@/components';
import { colors } from '@/constants/theme';
import { useWrite } from '@/features/data';
import { useFormatter } from '@/features/workspace';
import { useServices } from '@/services/context';
import { playHapticFeedback } from '@/services/haptics';
import type { ChargeOutcome } from '@/services/types';
import { useTerminalStore } from '@/stores/terminalStore';

import { useCheckoutStore } from './checkoutStore';

type PendingChargeProps = {
  payment: PaymentResponse;
  /** True while the request that created `payment` may still be unanswered. */
  isBusy: boolean;
};

/**
 * Charges the card for a payment that this device has just recorded, exactly once. Without a
 * definite answer, it asks the cashier what the reader shows.
 */
export function PendingCharge({ payment, isBusy }: PendingChargeProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const { paymentTerminal } = useServices();
  const prompt = useTerminalStore((state) => state.prompt);
  const isUncharged = useCheckoutStore((state) => state.unchargedPaymentId === payment.id);
  const resolution = useWrite(resolvePaymentMutation(), {
    onSuccess: ({ status }) => playHapticFeedback(status === 'succeeded' ? 'success' : 'error'),
  });

  function recordOutcome(outcome: ChargeOutcome, externalRef?: string): void {
    if (outcome === 'timeout') return;
    resolution.submit({
      path: { payment_id: payment.id },
      body: { status: outcome === 'approved' ? 'succeeded' : 'failed', externalRef },
    });
  }

  const charge = useMutation({
    mutationFn: () => paymentTerminal.chargeCard(payment.amountCents),
    onSuccess: ({ outcome, reference }) => recordOutcome(outcome, reference),
  });
  const startCharge = charge.mutate;

  useEffect(() => {
    if (!isUncharged || useCheckoutStore.getState().unchargedPaymentId === null) return;
    useCheckoutStore.setState({ unchargedPaymentId: null });
    startCharge();
  }, [isUncharged, startCharge]);

  useEffect(() => () => useTerminalStore.getState().prompt?.answer('timeout'), []);

  const amount = formatMoney(payment.amountCents);
  const isRecording = resolution.isPending || resolution.isSuccess;
  if (!prompt && (isBusy || isUncharged || charge.isPending || isRecording)) {
    return (
      <>
        <Message
          icon="credit-card"
          title={t(isRecording ? 'checkout.reader.recording' : 'checkout.reader.waiting')}
          message={t('checkout.reader.amount', { amount })}
        />
        <ActivityIndicator color={colors.primary} aria-hidden />
      </>
    );
  }
  const answer = prompt?.answer ?? recordOutcome;
  return (
    <>
      <Message
        icon={prompt ? 'credit-card' : 'help-circle'}
        title={t(prompt ? 'checkout.reader.enter' : 'checkout.reader.unknown', { amount })}
        message={t(prompt ? 'checkout.reader.enterHint' : 'checkout.reader.unknownHint', {
          amount,
        })}
      />
      <OfflineBanner />
      <SheetFooter>
        <Button
          label={t('checkout.reader.approved')}
          icon="check"
          requiresConnection
          onPress={() => answer('approved')}
        />
        <Button
          label={t('checkout.reader.declined')}
          icon="x"
          variant="secondary"
          requiresConnection
          onPress={() => answer('declined')}
        />
      </SheetFooter>
    </>
  );
}
