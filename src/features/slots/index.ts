export * from './ActivityFilter';
export * from './DayStrip';
export * from './OccupancyBar';
export * from './queries';
export * from './SlotPicker';
export * from './slotStatus';
export * from './slotTotals';
