import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { Post } from '@/domain/posts/post';
import { useAllClear } from '@/hooks/news/useAllClear';

export function AllClearButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAllClear(post);

  return (
    <Button
      icon="checkmark-circle-outline"
      label={t('official.giveAllClear')}
      busy={busy}
      onPress={run}
    />
  );
}
