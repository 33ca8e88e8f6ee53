import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar } from '@/components/navigation/TabBar';

const ICONS = {
  index: 'newspaper',
  events: 'calendar',
  help: 'hand-left',
  market: 'pricetags',
  village: 'home',
} as const;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(bar) => <TabBar {...bar} icons={ICONS} />}
    >
      <Tabs.Screen name="index" options={{ title: t('tabs.feed') }} />
      <Tabs.Screen name="events" options={{ title: t('tabs.events') }} />
      <Tabs.Screen name="help" options={{ title: t('tabs.help') }} />
      <Tabs.Screen name="market" options={{ title: t('tabs.market') }} />
      <Tabs.Screen name="village" options={{ title: t('tabs.village') }} />
    </Tabs>
  );
}
