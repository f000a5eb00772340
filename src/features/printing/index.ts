export * from './PrintTicketsButton';
export * from './ReceiptActions';
export * from './TestPrintButton';
export * from './usePrinter';
