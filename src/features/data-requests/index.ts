export * from './DataRequestCard';
export * from './RequestDeletionSheet';
