import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveRows } from '@/components/lists/LiveRows';
import { SavedPost } from '@/components/posts/SavedPost';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { useLiveList } from '@/hooks/lists/useLiveList';
import { bookmarksSource } from '@/lib/api/bookmarks';
import { goBack } from '@/lib/navigation';

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList(bookmarksSource(useAccount().user.id));
  return (
    <Screen title={t('ownThings.saved')} onBack={goBack}>
      <LiveRows
        list={list}
        renderRow={({ postId }) => <SavedPost postId={postId} />}
        skeleton="row"
        empty={{
          icon: 'bookmark-outline',
          title: t('ownThings.nothingSaved'),
          hint: t('ownThings.nothingSavedHint'),
        }}
      />
    </Screen>
  );
}
