export * from './DuplicateWarning';
export * from './fields';
export * from './useCustomerForm';
