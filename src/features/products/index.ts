export * from './BarcodeSheet';
export * from './productIcons';
export * from './ProductSearchField';
export * from './queries';
export * from './stockStatus';
