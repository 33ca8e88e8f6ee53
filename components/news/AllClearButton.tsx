import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import type { NewsPost } from '@/domain/news/alert';
import { useAllClear } from '@/hooks/news/useAllClear';

export function AllClearButton({ post }: { post: NewsPost }): ReactElement {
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
