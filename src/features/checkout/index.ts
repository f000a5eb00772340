export * from './CheckoutSheet';
export * from './PaymentRows';
