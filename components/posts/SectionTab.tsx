import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CommentDrafts } from '@/components/comments/CommentDrafts';
import { TabScreen } from '@/components/navigation/TabScreen';
import { AlertPermission } from '@/components/notifications/AlertPermission';
import { StartCard } from '@/components/onboarding/StartCard';
import type { EmptyStateProps } from '@/constants/ui';
import { isGuest } from '@/domain/accounts/user';
import { typesIn, type PostType } from '@/domain/posts/post';
import { useAccount } from '@/hooks/account/useAccount';
import { useNoneMatch } from '@/hooks/lists/useNoneMatch';
import { officialSource, sectionSource } from '@/lib/api/posts';
import { openComposer } from '@/lib/navigation';
import { cardOf } from './cards';
import { PostDrafts } from './PostDrafts';
import { PostList } from './PostList';
import { TypeFilter, type TypeChoice } from './TypeFilter';

interface Props {
  section: 'feed' | 'help';
  empty: EmptyStateProps;
}

function renderPinned(type: PostType): ReactElement | undefined {
  const { Pinned } = cardOf(type);
  return Pinned && <Pinned key={type} />;
}

/** A tab of post cards, with chips for its types and a button to add one. */
export function SectionTab({ section, empty }: Props): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [choice, setChoice] = useState<TypeChoice | 'official'>('all');
  const type = choice === 'official' ? 'all' : choice;
  const isResidentsFeed = section === 'feed' && !isGuest(account.user);
  const official = {
    value: 'official',
    label: t('official.seal'),
    icon: 'shield-checkmark-outline',
  } as const;
  const noneMatch = useNoneMatch(() => setChoice('all'));
  const write = (): void => openComposer({ type: type === 'all' ? typesIn(section)[0] : type });

  return (
    <TabScreen title={t(`tabs.${section}`)} add={{ label: t('composer.newPost'), onPress: write }}>
      <TypeFilter
        section={section}
        extras={isResidentsFeed ? [official] : []}
        value={choice}
        onChange={setChoice}
      />
      <PostList
        source={
          choice === 'official' ? officialSource(account) : sectionSource(account, section, type)
        }
        header={
          <>
            {typesIn(section).map(renderPinned)}
            {isResidentsFeed && <AlertPermission />}
            {isResidentsFeed && choice === 'all' && <StartCard />}
            <PostDrafts section={section} />
            {section === 'feed' && <CommentDrafts onlyRefused />}
          </>
        }
        empty={
          choice === 'all'
            ? { ...empty, action: { label: t('posts.write'), onPress: write } }
            : noneMatch
        }
      />
    </TabScreen>
  );
}
