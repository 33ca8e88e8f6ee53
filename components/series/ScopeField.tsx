import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { isSeriesDate } from '@/domain/events/seriesDates';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

/** Asks which dates an edit is for, when the post is one of a series. */
export function ScopeField({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const original = useWatch({ control, name: 'original' });
  const { value, onChange } = useField(control, 'andFollowing');
  if (!isSeriesDate(original)) return null;
  return (
    <ChoiceChips
      label={t('series.scope')}
      hint={value ? t('series.followingHint') : undefined}
      options={[
        { value: false, label: t('series.onlyThis') },
        { value: true, label: t('series.following') },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
