import { usePathname } from 'expo-router';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { lazyComponent } from '@/components/ui/lazyComponent';
import { moderates } from '@/domain/moderation/case';
import { useAccount } from '@/hooks/account/useAccount';
import { ListPaneContext } from '@/hooks/navigation/useDetailLink';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { useTheme } from '@/hooks/ui/useTheme';
import { SideBar } from './SideBar';

const ThreadList = lazyComponent(
  async () => (await import('@/components/chat/ThreadList')).ThreadList,
);

const QueueList = lazyComponent(
  async () => (await import('@/components/moderation/QueueList')).QueueList,
);

/** Adds the side bar and a list beside the screens, which stay mounted when the window is resized. */
export function WideFrame({ children }: PropsWithChildren): ReactElement {
  const isWide = useIsWide();
  return (
    <View style={styles.frame}>
      {isWide && <SideBar />}
      {isWide && <ListOfOpenScreen />}
      <View style={styles.screens}>{children}</View>
    </View>
  );
}

function ListOfOpenScreen(): ReactElement | null {
  const { user } = useAccount();
  const [, section] = usePathname().split('/');
  if (section === 'chat') {
    return (
      <ListPane listPath="/chat">
        <ThreadList />
      </ListPane>
    );
  }
  if ((section === 'moderation' || section === 'case') && moderates(user)) {
    return (
      <ListPane listPath="/moderation">
        <QueueList />
      </ListPane>
    );
  }
  return null;
}

function ListPane({ listPath, children }: PropsWithChildren<{ listPath: string }>): ReactElement {
  const { border } = useTheme();
  const openPath = usePathname();
  const pane = useMemo(() => ({ listPath, openPath }), [listPath, openPath]);
  return (
    <View style={[styles.list, { borderColor: border }]}>
      <ListPaneContext value={pane}>{children}</ListPaneContext>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  list: { width: '29%', minWidth: 320, maxWidth: 420, borderRightWidth: 1 },
  screens: { flex: 1 },
});
