import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentDrafts } from '@/components/comments/CommentDrafts';
import { TabScreen } from '@/components/navigation/TabScreen';
import { PinnedAlerts } from '@/components/news/PinnedAlerts';
import { AlertPermission } from '@/components/notifications/AlertPermission';
import { AddButton } from '@/components/ui/AddButton';
import type { EmptyStateProps } from '@/constants/ui';
import { isGuest } from '@/domain/accounts/user';
import { typesIn } from '@/domain/posts/definitions';
import { useAccount } from '@/hooks/account/useAccount';
import { useNoneMatch } from '@/hooks/lists/useNoneMatch';
import { sectionSource } from '@/lib/api/posts';
import { openComposer } from '@/lib/navigation';
import { PostDrafts } from './PostDrafts';
import { PostList } from './PostList';
import { TypeFilter, type TypeChoice } from './TypeFilter';

interface Props {
  section: 'feed' | 'help';
  empty: EmptyStateProps;
}

/** A tab of post cards, with chips for its types and a button to add one. */
export function SectionTab({ section, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [type, setType] = useState<TypeChoice>('all');
  const noneMatch = useNoneMatch(() => setType('all'));
  const write = (): void => openComposer({ type: type === 'all' ? typesIn(section)[0] : type });

  return (
    <TabScreen title={t(`tabs.${section}`)}>
      <TypeFilter section={section} value={type} onChange={setType} />
      <PostList
        source={sectionSource(account, section, type)}
        header={
          <>
            {section === 'feed' && <PinnedAlerts />}
            {section === 'feed' && !isGuest(account.user) && <AlertPermission />}
            <PostDrafts section={section} />
            {section === 'feed' && <CommentDrafts onlyRefused />}
          </>
        }
        empty={
          type === 'all'
            ? { ...empty, action: { label: t('posts.write'), onPress: write } }
            : noneMatch
        }
      />
      <AddButton label={t('composer.newPost')} onPress={write} />
    </TabScreen>
  );
}
