import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import type { Post } from '@/domain/posts/post';
import { useAction } from '@/hooks/useAction';
import { giveAllClear } from '@/lib/api/official';

export function AllClearButton({ post }: { post: Post }): ReactElement {
  const { t } = useTranslation();
  const { run, busy } = useAction(() => giveAllClear(post.id), {
    title: t('official.giveAllClear'),
    message: t('official.allClearWarning', { municipality: post.municipalityName }),
    confirmLabel: t('drafts.send'),
  });

  return (
    <Button
      icon="checkmark-circle-outline"
      label={t('official.giveAllClear')}
      busy={busy}
      onPress={run}
    />
  );
}
