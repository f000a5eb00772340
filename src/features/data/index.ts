export * from './PagedList';
export * from './QueryView';
export * from './showFieldErrors';
export * from './useFileDownload';
export * from './usePagedQuery';
export * from './useRefresh';
export * from './useReload';
export * from './useWrite';
