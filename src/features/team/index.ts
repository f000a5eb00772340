export * from './MemberLabels';
export * from './PermissionForm';
export * from './queries';
