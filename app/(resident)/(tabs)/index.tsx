import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/navigation/TabScreen';
import { PostDrafts } from '@/components/posts/PostDrafts';
import { PostList } from '@/components/posts/PostList';
import { TypeFilter, type TypeChoice } from '@/components/posts/TypeFilter';
import { AddButton } from '@/components/ui/AddButton';
import { useAccount } from '@/hooks/useAccount';
import { feedSource } from '@/lib/api/posts';
import { openComposer } from '@/lib/navigation';

export default function FeedScreen(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [type, setType] = useState<TypeChoice>('all');
  const write = {
    label: t('posts.write'),
    onPress: () => openComposer({ type: type === 'all' ? 'news' : type }),
  };

  return (
    <TabScreen title={t('tabs.feed')}>
      <TypeFilter section="feed" value={type} onChange={setType} />
      <PostList
        source={feedSource(account, type)}
        header={<PostDrafts section="feed" />}
        empty={{
          icon: 'newspaper-outline',
          title: t('posts.empty'),
          hint: t('posts.emptyHint'),
          action: write,
        }}
      />
      <AddButton {...write} label={t('composer.newPost')} />
    </TabScreen>
  );
}
