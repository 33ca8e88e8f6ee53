import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageButton } from '@/components/chat/MessageButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { GROUP_TABS, type TabProps } from '@/constants/groupTabs';
import { spacing } from '@/constants/theme';
import type { Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useWriteAction } from '@/hooks/groups/useWriteAction';
import { goBack } from '@/lib/navigation';
import { AdminButton } from './AdminButton';
import { ChatButton } from './ChatButton';
import { JoinBar } from './JoinBar';
import { TabContent } from './TabContent';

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

/** People come to a club to join it, but to a business as its customers. */
function VisitorBar({ group, tab }: TabProps): ReactElement {
  if (group.kind !== 'business') return <JoinBar group={group} />;
  if (tab === 'posts' && group.contactUserId) return <MessageButton userId={group.contactUserId} />;
  return <JoinBar quiet group={group} />;
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
