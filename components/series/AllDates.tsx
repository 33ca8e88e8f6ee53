import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { Sheet } from '@/components/ui/Sheet';
import type { SeriesDate } from '@/domain/series/dates';
import { openPost } from '@/lib/navigation';

import { ComingDates } from './ComingDates';

export function AllDates({ post }: { post: SeriesDate }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);

  function choose(postId: string): void {
    setOpen(false);
    if (postId !== post.id) openPost(postId);
  }

  return (
    <>
      <MenuRow icon="repeat-outline" label={t('series.dates')} onPress={() => setOpen(true)} />
      <Sheet visible={isOpen} title={t('series.dates')} onClose={() => setOpen(false)}>
        <ComingDates seriesId={post.series.id} onChoose={choose} />
      </Sheet>
    </>
  );
}
