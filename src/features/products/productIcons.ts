import type { ProductIcon } from '@/api';
import type { IconName } from '@/components';

export const PRODUCT_ICONS: Record<ProductIcon, IconName> = {
  bag: 'shopping-bag',
  cup: 'coffee',
  drop: 'droplet',
  picture: 'image',
  book: 'book',
  headphones: 'headphones',
  camera: 'camera',
  umbrella: 'umbrella',
  key: 'key',
  star: 'star',
};
