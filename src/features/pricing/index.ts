export * from './formatting';
export * from './queries';
export * from './QuoteError';
export * from './useQuote';
