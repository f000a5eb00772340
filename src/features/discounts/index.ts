export * from './DiscountSheet';
export * from './useDiscountDescription';
