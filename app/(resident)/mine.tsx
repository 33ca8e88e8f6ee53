import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { PostRow } from '@/components/posts/PostRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { ownPostsSource } from '@/lib/api/posts';
import { goBack } from '@/lib/navigation';

export default function OwnPostsScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList(ownPostsSource(useAccount().user));
  return (
    <Screen title={t('ownThings.posts')} onBack={goBack}>
      <LiveRows
        list={list}
        renderRow={(post) => <PostRow post={post} />}
        skeleton="row"
        empty={{
          icon: 'create-outline',
          title: t('ownThings.noPosts'),
          hint: t('ownThings.noPostsHint'),
        }}
      />
    </Screen>
  );
}
