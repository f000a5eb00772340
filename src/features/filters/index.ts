export * from './DateChip';
export * from './OptionChip';
export * from './values';
