import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportLinks } from '@/components/calendarImport/ImportLinks';
import { UpcomingEvents } from '@/components/events/UpcomingEvents';
import { FamilyRow } from '@/components/family/FamilyRow';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostList } from '@/components/posts/PostList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { TabProps } from '@/constants/groupTabs';
import { isForFamilies } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { groupAgendaSource } from '@/lib/api/events';
import { forumSource } from '@/lib/api/groups';
import { GroupPortrait } from './GroupPortrait';
import { MemberList } from './MemberList';
import { Newcomers } from './Newcomers';
import { PinnedPosts } from './PinnedPosts';
import { PublicPosts } from './PublicPosts';
import { TeamList } from './TeamList';

export function TabContent({ group, tab }: TabProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const texts = (key: 'membersOnly' | 'emptyForum' | 'noEvents') => ({
    title: t(`groups.page.${key}`),
    hint: t(`groups.page.${key}Hint`),
  });

  const isForMembers = tab === 'forum' || tab === 'members';
  if (isForMembers && !mayInGroup(user, group.id, 'takePart')) {
    return (
      <ScrollBody>
        <EmptyState icon="lock-closed-outline" {...texts('membersOnly')} />
      </ScrollBody>
    );
  }
  const drafts = <PostDrafts groupId={group.id} />;
  switch (tab) {
    case 'posts':
      return <PublicPosts group={group} />;
    case 'forum':
      return (
        <PostList
          source={forumSource(group.id, user)}
          header={
            <>
              <PinnedPosts groupId={group.id} />
              {drafts}
            </>
          }
          empty={{ icon: 'chatbubbles-outline', ...texts('emptyForum') }}
        />
      );
    case 'agenda':
      return (
        <UpcomingEvents
          groupId={group.id}
          sourceAt={(now) => groupAgendaSource(user, group.id, now)}
          header={
            <>
              <ImportLinks groupId={group.id} />
              {drafts}
            </>
          }
          empty={{ icon: 'calendar-outline', ...texts('noEvents') }}
        />
      );
    case 'members':
      return (
        <MemberList
          groupId={group.id}
          header={
            <>
              <Newcomers group={group} />
              <TeamList groupId={group.id} />
              {isForFamilies(group) && <FamilyRow groupId={group.id} />}
            </>
          }
        />
      );
    case 'portrait':
      return <GroupPortrait group={group} />;
  }
}
