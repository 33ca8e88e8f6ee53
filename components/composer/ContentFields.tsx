import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EventFields } from '@/components/events/EventFields';
import { FormText } from '@/components/forms/FormText';
import { MarketFields } from '@/components/market/MarketFields';
import { AlertFields } from '@/components/news/AlertFields';
import { PollFields } from '@/components/polls/PollFields';
import { ScopeField } from '@/components/series/ScopeField';
import { POST_LIMITS } from '@/domain/posts/calls';
import { SECTION_OF } from '@/domain/posts/post';
import type { ComposerPart } from '@/hooks/posts/useComposer';

/** Title and text, and whatever the post's type needs. */
export function ContentFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const [type, original, isAlert] = useWatch({ control, name: ['type', 'original', 'alert.isOn'] });
  const example = t('composer.example', { title: t(`composer.examples.${type}`) });
  const titleLabel = t(type === 'poll' ? 'composer.question' : 'composer.title');
  return (
    <>
      <ScopeField control={control} />
      <FormText
        control={control}
        name="title"
        label={titleLabel}
        hint={original || isAlert ? undefined : example}
        limit={POST_LIMITS.title}
      />
      {type === 'poll' && <PollFields control={control} />}
      {SECTION_OF[type] === 'market' && <MarketFields control={control} />}
      <FormText
        control={control}
        name="body"
        label={t('composer.body')}
        limit={POST_LIMITS.body}
        multiline
      />
      {type === 'news' && <AlertFields control={control} />}
      {type === 'event' && <EventFields control={control} />}
    </>
  );
}
