export * from './ActivityQueryPage';
export * from './DateRangeFields';
export * from './formatting';
export * from './KeptSlots';
export * from './queries';
export * from './WeekdayField';
