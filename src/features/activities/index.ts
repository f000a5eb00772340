export * from './describeActivity';
export * from './SetupSteps';
