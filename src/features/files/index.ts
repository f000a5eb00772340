export * from './FormImageField';
export * from './useFileUpload';
export * from './useImageUrl';
