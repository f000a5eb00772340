export * from './DiscardGuard';
export * from './FormPage';
export * from './LanguageField';
export * from './PaneSkeleton';
export * from './screens';
export * from './SignOutSheet';
export * from './usePaneSelection';
export * from './WelcomeScreen';
