import { useTranslation } from 'react-i18next';
import type { MenuAction, PostMenu } from '@/constants/ui';
import type { Post } from '@/domain/posts/post';
import { useCloseScreen } from '@/hooks/ui/useCloseScreen';
import { deletePost } from '@/lib/api/posts';
import { attempt, attemptIfSure } from '@/lib/failures';
import { openComposer } from '@/lib/navigation';
import { copyIntoDraft } from '@/lib/outboxes/copyPost';
import { postOutbox } from '@/lib/outboxes/posts';
import { notePostGone } from '@/lib/stores/gonePosts';

export function usePostMenu(post: Post): PostMenu {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();

  function onDeleted(): void {
    postOutbox.discard(post.id);
    notePostGone(post.id);
    closeScreen();
  }

  function remove(label: string = t('posts.delete')): MenuAction {
    const question = {
      title: t('posts.deleteQuestion'),
      message: t('posts.deleteWarning'),
      confirmLabel: label,
      destructive: true,
    };
    const onPress = () => attemptIfSure(question, () => deletePost(post.id).then(onDeleted));
    return { icon: 'trash-outline', tone: 'danger', label, onPress };
  }

  function copy(): MenuAction[] {
    if (post.status === 'hidden' || post.type === 'unknown') return [];
    const onPress = () => attempt(() => copyIntoDraft(post).then(openComposer));
    return [{ icon: 'copy-outline', label: t('posts.copy'), onPress }];
  }

  const edit: MenuAction = {
    icon: 'create-outline',
    label: t('posts.edit'),
    onPress: () => openComposer({ postId: post.id }),
  };
  return { edit, copy: copy(), remove, onDeleted };
}
