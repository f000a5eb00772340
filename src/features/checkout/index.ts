export * from './CheckoutSheet';
export * from './PaymentRows';
export type * from './types';
