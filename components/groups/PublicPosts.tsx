import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostList } from '@/components/posts/PostList';
import { Button } from '@/components/ui/Button';
import { servesThePublic, type Group } from '@/domain/groups/group';
import { mayInGroup } from '@/domain/groups/roles';
import { useAccount } from '@/hooks/account/useAccount';
import { useInviteAction } from '@/hooks/groups/useInviteAction';
import { publicPostsSource } from '@/lib/api/groups';
import { EditorMenu } from './EditorMenu';
import { Vacancy } from './Vacancy';

export function PublicPosts({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  const invitation = useInviteAction(group);
  const isEditor = mayInGroup(user, group.id, 'postAsGroup');
  const runsItAlone = group.memberCount === 1 && mayInGroup(user, group.id, 'administer');
  return (
    <PostList
      source={publicPostsSource(group, user)}
      header={
        <>
          <Vacancy group={group} />
          {isEditor && <EditorMenu group={group} />}
          {isEditor && !servesThePublic(group.kind) && (
            <Button
              compact
              variant="quiet"
              icon="lock-closed-outline"
              label={t('groups.page.toForum')}
              onPress={() => router.setParams({ tab: 'forum' })}
            />
          )}
          <PostDrafts groupId={group.id} />
        </>
      }
      empty={{
        icon: 'newspaper-outline',
        title: t('groups.page.noPosts'),
        hint: t('groups.page.noPostsHint'),
        action: runsItAlone ? invitation : undefined,
      }}
    />
  );
}
