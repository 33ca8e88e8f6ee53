import { useTranslation } from 'react-i18next';
import type { PairedIcon } from '@/constants/ui';
import { isGuest } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';
import { useHasNewHelp } from '@/hooks/help/useNewHelp';

export const TAB_ROUTES = ['index', 'events', 'help', 'market', 'village'] as const;

export interface Tab {
  route: (typeof TAB_ROUTES)[number];
  label: string;
  icon: PairedIcon;
  hasNews?: boolean;
}

/** The tabs that this person has, for the tab bar and the side bar alike. */
export function useTabs(): Tab[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const hasNews = useHasNewHelp();
  const forAll: Tab[] = [
    { route: 'index', label: t('tabs.feed'), icon: 'newspaper' },
    { route: 'events', label: t('tabs.events'), icon: 'calendar' },
  ];
  if (isGuest(user))
    return [...forAll, { route: 'village', label: t('groups.title'), icon: 'people' }];
  return [
    ...forAll,
    { route: 'help', label: t('tabs.help'), icon: 'hand-left', hasNews },
    { route: 'market', label: t('tabs.market'), icon: 'pricetags' },
    { route: 'village', label: t('tabs.village'), icon: 'home' },
  ];
}
