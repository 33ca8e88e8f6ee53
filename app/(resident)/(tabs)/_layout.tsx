import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation/TabBar';
import { isGuest } from '@/domain/accounts/user';
import { useAccount } from '@/hooks/account/useAccount';

const ICONS = {
  index: 'newspaper',
  events: 'calendar',
  help: 'hand-left',
  market: 'pricetags',
  village: 'home',
} as const;

const GUEST_ICONS = { ...ICONS, village: 'people' } as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const guest = isGuest(useAccount().user);
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} icons={guest ? GUEST_ICONS : ICONS} />}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.feed') }} />
      <Tabs.Screen name="events" options={{ title: t('tabs.events') }} />
      <Tabs.Protected guard={!guest}>
        <Tabs.Screen name="help" options={{ title: t('tabs.help') }} />
        <Tabs.Screen name="market" options={{ title: t('tabs.market') }} />
      </Tabs.Protected>
      <Tabs.Screen name="village" options={{ title: t(guest ? 'groups.title' : 'tabs.village') }} />
    </Tabs>
  );
}
