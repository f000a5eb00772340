export * from './CorrectTenderSheet';
export * from './RefundSheet';
