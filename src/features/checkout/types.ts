import type { ComponentType } from 'react';

import type { PaymentCreate, PaymentMethod, PaymentTargetResponse, PaymentTargetType } from '@/api';

/** A prepayment comes only from an import. */
export type TenderMethod = Exclude<PaymentMethod, 'prepaid'>;

export type CheckoutTarget = { targetType: PaymentTargetType; targetId: string };

/**
 * `unpaid`: closed with a balance; a sale without any payment has then been cancelled.
 * `set_aside`: the sale stays open with its payments. `cancelled`: they were reversed.
 */
export type CheckoutOutcome = 'paid' | 'unpaid' | 'set_aside' | 'cancelled';

export type TenderProps = {
  target: PaymentTargetResponse;
  method: TenderMethod;
  /** The share to pay now, or 0 while the typed share is invalid. */
  amountCents: number;
  isBusy: boolean;
  /** Posts the payment. `details` may replace `amountCents`. */
  onSubmit(details?: Partial<PaymentCreate>): void;
};

export type TenderDefinition = {
  method: TenderMethod;
  Form: ComponentType<TenderProps>;
  /** Set when the form asks for its own amount, in place of a share. */
  asksForAmount?: boolean;
  opensDrawer?: boolean;
  /** Defaults to true. */
  isOffered?: boolean;
};
