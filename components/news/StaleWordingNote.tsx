import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { isAlert } from '@/domain/news/alert';
import { isHalfCorrected } from '@/domain/news/form';
import type { ComposerPart } from '@/hooks/posts/useComposer';

export function StaleWordingNote({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const [original, title, body, translation] = useWatch({
    control,
    name: ['original', 'title', 'body', 'alert.translation'],
  });
  if (!isAlert(original) || !isHalfCorrected(original, { title, body }, translation)) return null;
  return <Banner tone="warm" icon="language-outline" title={t('official.halfCorrected')} />;
}
