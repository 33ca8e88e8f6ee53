import type { Option } from '@/components/ui/choice';
import type { IconName } from '@/constants/ui';
import { MARKET_CATEGORIES, type MarketCategory } from '@/domain/marketCategories';
import { i18n } from '@/lib/i18n';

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

export function categoryOptions(): Option<MarketCategory>[] {
  return MARKET_CATEGORIES.map((value) => ({
    value,
    label: i18n.t(`market.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
