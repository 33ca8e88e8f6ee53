import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetRow } from '@/components/ui/SheetRow';
import type { SeriesDate } from '@/domain/events/seriesDates';
import { openPost } from '@/lib/navigation';
import { ComingDates } from './ComingDates';

export function AllDates({ post }: { post: SeriesDate }): ReactElement {
  const { t } = useTranslation();
  return (
    <SheetRow icon="repeat-outline" label={t('series.dates')}>
      {(close) => (
        <ComingDates
          seriesId={post.series.id}
          onChoose={(postId) => {
            close();
            openPost(postId);
          }}
        />
      )}
    </SheetRow>
  );
}
