import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageButton } from '@/components/chat/MessageButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Segments } from '@/components/ui/Segments';
import { tabsOf, type GroupTab } from '@/constants/groupTabs';
import { spacing } from '@/constants/theme';
import { livesIn } from '@/domain/accounts/user';
import { groupLink, servesThePublic, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { appLinkPath } from '@/domain/website/addresses';
import { useAccount } from '@/hooks/account/useAccount';
import { useWriteAction } from '@/hooks/groups/useWriteAction';
import { goBack } from '@/lib/navigation';
import { pageAddress, share } from '@/lib/share';
import { AdminButton } from './AdminButton';
import { ChatButton } from './ChatButton';
import { FollowButton } from './FollowButton';
import { JoinBar } from './JoinBar';
import { TabContent } from './TabContent';

export function GroupPage({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isMember = mayInGroup(user, group.id, 'takePart');
  const params = useLocalSearchParams<{ tab?: string }>();
  const { kind } = group;
  const tabs = tabsOf(group, user);
  const hasTabs = tabs.length > 1;
  const firstTab = hasTabs && (isMember || servesThePublic(kind)) ? 'posts' : 'portrait';
  const tab = tabs.find((known) => known === params.tab) ?? firstTab;
  const write = useWriteAction({ group, tab });
  const labelOf = (one: GroupTab): string =>
    one === 'posts' && servesThePublic(kind)
      ? t(`groups.postsTab.${kind}`)
      : t(`groups.tabs.${one}`);

  /** People come to a club to join it, but to a shop or an office to ask. */
  function mainAction(): ReactElement | false {
    if (write) return <Button icon="create-outline" {...write} />;
    if (servesThePublic(kind) && (isMember || livesIn(user, group.regionId))) {
      return !mayInGroup(user, group.id, 'postAsGroup') && <MessageButton groupId={group.id} />;
    }
    return !isMember && <JoinBar group={group} />;
  }

  return (
    <Screen
      wholeTitle
      title={group.name}
      onBack={goBack}
      actions={
        <>
          {!isMember && <FollowButton group={group} />}
          <ShareButton groupId={group.id} />
          {isMember && <ChatButton of="group" id={group.id} />}
          {mayInGroup(user, group.id, 'administer') && <AdminButton groupId={group.id} />}
        </>
      }
      footer={mainAction()}
    >
      {hasTabs && (
        <View style={styles.tabs}>
          <Segments
            label={group.name}
            options={tabs.map((value) => ({ value, label: labelOf(value) }))}
            value={tab}
            onChange={(chosen) => router.setParams({ tab: chosen })}
          />
        </View>
      )}
      <TabContent group={group} tab={tab} />
    </Screen>
  );
}

/** Unlike an invitation, this link lets nobody in. */
function ShareButton({ groupId }: { groupId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="share-outline"
      label={t('pages.shareGroup')}
      onPress={() => share(pageAddress(appLinkPath, groupLink(groupId)))}
    />
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
