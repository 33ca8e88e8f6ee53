import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/FormText';
import { viewOf } from '@/components/posts/views';
import { POST_LIMITS } from '@/domain/postBase/input';
import { isUrgent } from '@/domain/posts/form';
import type { PresettingPart } from '@/hooks/posts/useComposer';

/** Title and text, and whatever the post's type needs. */
export function ContentFields({ control, setValues }: PresettingPart): ReactElement {
  const { t } = useTranslation();
  const [type, original] = useWatch({ control, name: ['type', 'original'] });
  const isByGroup = useWatch({ control, name: 'authorGroupId' }) !== null;
  const urgent = useWatch({ control, compute: isUrgent });
  const { exampleTitle, titleLabel, TopFields, LeadFields, Fields } = viewOf(type);
  const example = t('composer.example', { title: exampleTitle() });
  return (
    <>
      {TopFields && <TopFields control={control} />}
      <FormText
        control={control}
        name="title"
        label={titleLabel?.() ?? t('composer.title')}
        hint={original || urgent ? undefined : example}
        limit={POST_LIMITS.title}
      />
      {LeadFields && <LeadFields control={control} />}
      <FormText
        control={control}
        name="body"
        label={t('composer.body')}
        hint={isByGroup && !urgent ? t('composer.formatHint') : undefined}
        limit={POST_LIMITS.body}
        multiline
      />
      {Fields && <Fields control={control} setValues={setValues} />}
    </>
  );
}
