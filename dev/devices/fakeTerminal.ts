import type { ChargeOutcome, PaymentTerminal } from '@/services/types';
import { create } from 'zustand';

type Charge = { amountCents: number; finish(outcome: ChargeOutcome): void };

export const useFakeTerminalStore = create<{ charge: Charge | null }>(() => ({ charge: null }));

/** A connected terminal whose answer the developer chooses in `FakeTerminalPanel`. */
export const fakeTerminal: PaymentTerminal = {
  chargeCard: (amountCents) =>
    new Promise((resolve) => {
      function finish(outcome: ChargeOutcome): void {
        useFakeTerminalStore.setState({ charge: null });
        resolve({ outcome });
      }
      useFakeTerminalStore.setState({ charge: { amountCents, finish } });
    }),
};
