export * from './PromoCodeField';
export * from './PromoCodeRow';
export * from './PromoCodeSheet';
