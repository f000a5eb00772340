export * from './BalanceRow';
export * from './CheckoutSheet';
export * from './methodIcons';
export * from './PaymentRows';
export type * from './types';
