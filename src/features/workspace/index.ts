export * from './context';
export * from './useFormatter';
export * from './useSignOut';
