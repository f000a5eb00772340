export * from './queries';
export * from './ResourceSheet';
export * from './useOverbookingPrompt';
