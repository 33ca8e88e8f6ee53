import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/navigation/TabBar';
import { TAB_ROUTES, useTabs } from '@/hooks/navigation/useTabs';
import { useIsWide } from '@/hooks/ui/useIsWide';

export default function TabsLayout(): ReactElement {
  const tabs = useTabs();
  const isWide = useIsWide();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // So that a browser's Back returns to the tab before, and not to the first.
      backBehavior={isWide ? 'fullHistory' : 'firstRoute'}
      tabBar={(bar) => !isWide && <TabBar {...bar} tabs={tabs} />}
    >
      {TAB_ROUTES.map((name) => (
        <Tabs.Protected key={name} guard={tabs.some(({ route }) => route === name)}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
