import { router, usePathname, type Href } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { fullName } from '@/domain/accounts/user';
import { moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useTabs, type Tab } from '@/hooks/navigation/useTabs';
import { useChatBadge, useNotificationBadge } from '@/hooks/notifications/useBadges';
import { useBottomInset } from '@/hooks/ui/useBottomClearance';
import { useTheme } from '@/hooks/ui/useTheme';
import { SideBarItem, type SideBarItemProps } from './SideBarItem';

type Destination = Pick<SideBarItemProps, 'label' | 'icon' | 'badge'> & { path: string };

const pathOf = ({ route }: Tab): string => (route === 'index' ? '/' : `/${route}`);

function openTab(path: Href): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** What a phone has in each tab's header and in the last tab. */
function useShortcuts(): Destination[] {
  const { t } = useTranslation();
  const { user } = useAccount();
  const [notices, messages] = [useNotificationBadge(), useChatBadge()];
  // That screen marks them as read a hundred at a time, which after a long absence takes seconds.
  const isReadingNotices = usePathname() === '/notifications';
  const queue: Destination = {
    path: '/moderation',
    label: t('moderation.queue'),
    icon: 'shield-checkmark',
  };
  return [
    { path: '/search', label: t('search.title'), icon: 'search' },
    {
      path: '/notifications',
      label: t('notifications.title'),
      icon: 'notifications',
      badge: isReadingNotices ? 0 : notices,
    },
    { path: '/chat', label: t('chat.title'), icon: 'chatbubbles', badge: messages },
    ...(moderates(user) ? [queue] : []),
    { path: '/settings', label: t('settings.title'), icon: 'settings' },
  ];
}

/** The one of these paths that was open last, so that a post keeps its section marked. */
function useLastOpened(paths: string[]): string | undefined {
  const [, first] = usePathname().split('/');
  const section = first === 'case' ? '/moderation' : `/${first}`;
  const [last, setLast] = useState<string>();
  if (section !== last && paths.includes(section)) setLast(section);
  return last;
}

/** Takes the place of the tab bar in a wide window, and stays beside every screen. */
export function SideBar(): ReactElement {
  const { t } = useTranslation();
  const { surface, border } = useTheme();
  const { user } = useAccount();
  const signOut = useSignOut();
  const tabs = useTabs();
  const shortcuts = useShortcuts();
  const current = useLastOpened([...tabs.map(pathOf), ...shortcuts.map(({ path }) => path)]);
  const insets = { paddingTop: useSafeAreaInsets().top + 12, paddingBottom: useBottomInset() };

  return (
    <View role="navigation" style={[styles.bar, { backgroundColor: surface, borderColor: border }]}>
      <ScrollView contentContainerStyle={[styles.content, insets]}>
        <Row style={styles.brand}>
          <Logo size={32} />
          <Text variant="heading">{t('onboarding.appName')}</Text>
        </Row>
        <View role="tablist">
          {tabs.map((tab) => (
            <SideBarItem
              key={tab.route}
              {...tab}
              role="tab"
              selected={pathOf(tab) === current}
              onPress={() => openTab(pathOf(tab))}
            />
          ))}
        </View>
        <View style={[styles.shortcuts, { borderColor: border }]}>
          {shortcuts.map(({ path, ...item }) => (
            <SideBarItem
              key={path}
              {...item}
              selected={path === current}
              onPress={() => router.navigate(path)}
            />
          ))}
        </View>
        <View>
          <Text variant="small" bold numberOfLines={2} style={styles.name}>
            {fullName(user)}
          </Text>
          <SideBarItem icon="log-out" label={t('settings.signOut.label')} onPress={signOut.ask} />
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: sizes.sideBar, borderRightWidth: 1 },
  content: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.sm },
  brand: { minHeight: sizes.target, paddingHorizontal: spacing.sm },
  shortcuts: { flexGrow: 1, paddingTop: spacing.sm, borderTopWidth: 1 },
  name: { paddingHorizontal: 12 },
});
