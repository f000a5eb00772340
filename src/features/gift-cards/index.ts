export * from './GiftCardDetail';
export * from './GiftCardFace';
