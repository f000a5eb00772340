export * from './FormImageField';
export * from './upload';
export * from './useFileUpload';
export * from './useImageUrl';
