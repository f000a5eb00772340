export * from './DocumentCard';
export * from './DocumentRow';
export * from './DocumentsSection';
export * from './documentStatus';
export * from './queries';
export * from './LineRow';
