import { useTranslation } from 'react-i18next';

import type { Option } from '@/components/ui/choice';
import { MARKET_CATEGORIES, type MarketCategory } from '@/domain/market/market';

import { CATEGORY_ICONS } from './categoryIcons';

export function useCategoryOptions(): Option<MarketCategory>[] {
  const { t } = useTranslation();
  return MARKET_CATEGORIES.map((value) => ({
    value,
    label: t(`market.categories.${value}`),
    icon: CATEGORY_ICONS[value],
  }));
}
