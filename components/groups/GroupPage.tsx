import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { spacing } from '@/constants/theme';
import type { Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/useAccount';
import { goBack } from '@/lib/navigation';

import { AdminButton } from './AdminButton';
import { ChatButton } from './ChatButton';
import { TabContent } from './TabContent';
import { GROUP_TABS } from './tabs';
import { useWriteAction } from './useWriteAction';
import { VisitorBar } from './VisitorBar';

export function GroupPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isMember = mayInGroup(user, group.id, 'takePart');
  const params = useLocalSearchParams<{ tab?: string }>();
  const firstTab = isMember || group.kind === 'business' ? 'posts' : 'portrait';
  const tab = GROUP_TABS.find((known) => known === params.tab) ?? firstTab;
  const write = useWriteAction({ group, tab });

  return (
    <Screen
      title={group.name}
      onBack={goBack}
      actions={
        <>
          {isMember && <ChatButton of="group" id={group.id} />}
          {mayInGroup(user, group.id, 'administer') && <AdminButton groupId={group.id} />}
        </>
      }
      footer={
        isMember ? (
          write && <Button icon="create-outline" {...write} />
        ) : (
          <VisitorBar group={group} tab={tab} />
        )
      }
    >
      <View style={styles.tabs}>
        <Segments
          label={group.name}
          options={GROUP_TABS.map((value) => ({ value, label: t(`groups.tabs.${value}`) }))}
          value={tab}
          onChange={(chosen) => router.setParams({ tab: chosen })}
        />
      </View>
      <TabContent group={group} tab={tab} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
