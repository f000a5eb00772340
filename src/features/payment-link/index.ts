export * from './PaymentLinkPanel';
export * from './queries';
export * from './RefundReminder';
