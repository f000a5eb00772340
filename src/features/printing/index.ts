export * from './TestPrintButton';
export * from './usePrinter';
