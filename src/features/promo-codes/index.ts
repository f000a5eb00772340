export * from './PromoCodeCard';
export * from './PromoCodeField';
export * from './PromoCodeRow';
export * from './PromoCodeSheet';
export * from './queries';
