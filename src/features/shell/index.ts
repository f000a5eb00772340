export * from './DiscardGuard';
export * from './screens';
export * from './SignOutSheet';
export * from './WelcomeScreen';
