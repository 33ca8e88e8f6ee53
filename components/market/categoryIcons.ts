import type { IconName } from '@/components/ui/Icon';
import type { MarketCategory } from '@/domain/market/market';

export const CATEGORY_ICONS: Record<MarketCategory, IconName> = {
  household: 'cafe-outline',
  furniture: 'bed-outline',
  children: 'balloon-outline',
  clothing: 'shirt-outline',
  sport: 'football-outline',
  garden: 'flower-outline',
  electronics: 'tv-outline',
  media: 'book-outline',
  vehicles: 'bicycle-outline',
  food: 'nutrition-outline',
  other: 'cube-outline',
};
