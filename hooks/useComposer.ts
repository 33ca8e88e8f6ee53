import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type Control, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { PostInput } from '@/domain/posts/calls';
import type { PostForm } from '@/domain/posts/form';
import { postFormSchema } from '@/domain/posts/formSchema';
import { tellFailure } from '@/lib/failures';
import { keepPostDraft, postOutbox } from '@/lib/outboxes/posts';
import { askForNotifications } from '@/lib/push';
import { showToast } from '@/lib/stores/toast';
import type { DraftPicture, Writing } from '@/lib/sync/draft';

import { useAccount } from './useAccount';

/** The props of each group of fields in the composer. */
export interface ComposerPart {
  control: Control<PostForm, unknown, FieldValues>;
}

interface Composer extends ComposerPart {
  pictures: DraftPicture[];
  setPictures: (pictures: DraftPicture[]) => void;
  submit: () => Promise<void>;
  busy: boolean;
}

/** A post's form, which keeps every change as a draft and hands the result to the outbox. */
export function useComposer(
  start: Writing<PostForm>,
  onSubmitted: (form: PostForm) => void,
): Composer {
  const { t } = useTranslation();
  const { id } = start;
  const schema = postFormSchema(useAccount(), start.content.original, Date.now);
  const { control, subscribe, getValues, handleSubmit, formState } = useForm<
    PostForm,
    unknown,
    PostInput
  >({
    defaultValues: start.content,
    resolver: zodResolver(schema),
  });
  const [pictures, setPictures] = useState(start.pictures);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keepPostDraft({ id, content: values, pictures }),
      }),
    [subscribe, id, pictures],
  );

  async function send(): Promise<void> {
    const content = getValues();
    await postOutbox
      .submit({ id, content, pictures })
      .then(() => onSubmitted(content), tellFailure);
    askForNotifications();
  }

  return {
    control,
    pictures,
    setPictures(changed) {
      setPictures(changed);
      keepPostDraft({ id, content: getValues(), pictures: changed });
    },
    submit: handleSubmit(send, () => showToast(t('composer.checkFields'), 'danger')),
    busy: formState.isSubmitting,
  };
}
