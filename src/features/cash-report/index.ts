export * from './ReportCards';
export * from './sections';
export * from './variance';
