import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MomentField } from '@/components/forms/MomentField';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { POLL_LIMITS } from '@/domain/polls/calls';
import { useField } from '@/hooks/forms/useField';
import type { ComposerPart } from '@/hooks/posts/useComposer';
import { problemText } from '@/lib/failures';

export function PollFields({ control }: ComposerPart): ReactElement {
  const { t } = useTranslation();
  const { value: labels, onChange } = useField(control, 'poll.options');
  const closing = useField(control, 'poll.closesAt');
  const problems = useFormState({ control }).errors.poll?.options;
  const lastIndex = labels.length - 1;

  return (
    <>
      {labels.map((label, index) => (
        <TextField
          key={index}
          label={t('polls.answer', { number: index + 1 })}
          value={label}
          onChangeText={(text) => onChange(labels.map((old, at) => (at === index ? text : old)))}
          error={problemText(problems?.[index] ?? (index === lastIndex ? problems : undefined))}
        />
      ))}
      {labels.length < POLL_LIMITS.maxOptions && (
        <Button
          variant="secondary"
          icon="add"
          label={t('polls.addAnswer')}
          onPress={() => onChange([...labels, ''])}
        />
      )}
      <MomentField label={t('polls.closes')} {...closing} />
    </>
  );
}
