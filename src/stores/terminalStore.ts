import { create } from 'zustand';

import type { ChargeOutcome } from '@/services/types';

/** A charge for which the cashier must relay the card reader's answer. */
type TerminalPrompt = { amountCents: number; answer(outcome: ChargeOutcome): void };

export const useTerminalStore = create<{ prompt: TerminalPrompt | null }>(() => ({ prompt: null }));
