import { useTerminalStore } from '@/stores/terminalStore';

import type { PaymentTerminal } from './types';

/** A card reader that is not connected to the app: the cashier keys the amount and relays its answer. */
export const standaloneTerminal: PaymentTerminal = {
  chargeCard: (amountCents) =>
    new Promise((resolve) => {
      useTerminalStore.getState().prompt?.answer('timeout');
      useTerminalStore.setState({
        prompt: {
          amountCents,
          answer(outcome) {
            useTerminalStore.setState({ prompt: null });
            resolve({ outcome });
          },
        },
      });
    }),
};
