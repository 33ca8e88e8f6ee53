import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { Banner } from '@/components/ui/Banner';
import { ChoiceChips } from '@/components/ui/ChoiceChips';
import { dotted } from '@/domain/dotted';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { isAlert } from '@/domain/news/alert';
import { isHalfCorrected } from '@/domain/news/form';
import { POST_LIMITS } from '@/domain/postBase/input';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';

export function TranslationFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: language, onChange } = useField(control, 'alert.translation.language');
  return (
    <>
      <ChoiceChips
        label={t('official.secondLanguage')}
        options={[null, ...LANGUAGES].map((value) => ({
          value,
          label: value ? LANGUAGE_NAMES[value] : t('official.noSecondLanguage'),
        }))}
        value={language}
        onChange={onChange}
      />
      {language && <StaleWordingNote control={control} />}
      {language &&
        (['title', 'body'] as const).map((part) => (
          <FormText
            key={part}
            control={control}
            name={`alert.translation.${part}`}
            label={dotted(t(`composer.${part}`), LANGUAGE_NAMES[language])}
            limit={POST_LIMITS[part]}
            multiline={part === 'body'}
          />
        ))}
    </>
  );
}

function StaleWordingNote({ control }: ComposerPart): ReactElement | null {
  const { t } = useTranslation();
  const [original, title, body, translation] = useWatch({
    control,
    name: ['original', 'title', 'body', 'alert.translation'],
  });
  if (!isAlert(original) || !isHalfCorrected(original, { title, body }, translation)) return null;
  return <Banner tone="warm" icon="language-outline" title={t('official.halfCorrected')} />;
}
