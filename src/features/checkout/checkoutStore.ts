import { create } from 'zustand';

type CheckoutState = {
  /** A pending payment that this device recorded and has not yet sent to the terminal. */
  unchargedPaymentId: string | null;
  /** The last receipt to which the till's defaults were applied. */
  completedReceiptId: string | null;
};

/** Makes device actions happen once, even when a PIN lock remounts the sheet. */
export const useCheckoutStore = create<CheckoutState>(() => ({
  unchargedPaymentId: null,
  completedReceiptId: null,
}));
