import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type Control, type FieldValues, type UseFormSetValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { PostInput } from '@/domain/posts/calls';
import type { PostForm } from '@/domain/posts/form';
import { postFormSchema } from '@/domain/posts/formSchema';
import { useAccount } from '@/hooks/account/useAccount';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { useAttachments, type Attachments } from '@/hooks/documents/useAttachments';
import { useGallery, type Gallery } from '@/hooks/pictures/useGallery';
import { postOutbox, showDraftKept } from '@/lib/outboxes/posts';
import { keepPostDraft } from '@/lib/outboxes/startPost';
import { showToast } from '@/lib/stores/toast';
import type { Writing } from '@/lib/sync/draft';
import { useSubmission, type Submission } from './useSubmission';

/** The props of each group of fields in the composer. */
export interface ComposerPart {
  control: Control<PostForm, unknown, FieldValues>;
}

/** The props of a part that sets several fields at once. */
export interface PresettingPart extends ComposerPart {
  setValues: UseFormSetValues<PostForm>;
}

interface Composer extends PresettingPart, Pick<Submission, 'step'> {
  gallery: Gallery;
  attachments: Attachments;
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
  const { control, subscribe, getValues, setValues, handleSubmit } = useForm<
    PostForm,
    unknown,
    PostInput
  >({
    defaultValues: start.content,
    resolver: zodResolver(schema),
  });
  const { busy, unlessBusy } = useOneAtATime();
  const submission = useSubmission(start, onSubmitted);
  // Pictures and PDFs can arrive at the same time, from one drop.
  const files = useRef({ pictures: start.pictures, documents: start.documents });

  function keepFiles(changed: Partial<typeof files.current>): void {
    files.current = { ...files.current, ...changed };
    keepPostDraft({ id, content: getValues(), ...files.current });
  }

  const gallery = useGallery(start, (pictures) => keepFiles({ pictures }));
  const attachments = useAttachments(start, (documents) => keepFiles({ documents }));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => keepPostDraft({ id, content: values, ...files.current }),
      }),
    [subscribe, id],
  );

  useEffect(() => {
    postOutbox.reopen(id);
    return () => {
      showDraftKept(id);
      postOutbox.putBack();
    };
  }, [id]);

  const send = (): Promise<void> =>
    submission.start({
      id,
      content: getValues(),
      pictures: gallery.pictures,
      documents: attachments.documents,
    });
  const submit = handleSubmit(send, (problems) => {
    // The title takes the focus, and a toast would cover its error.
    if (!problems.title) showToast(t('composer.checkFields'), 'danger');
  });
  return {
    control,
    setValues,
    gallery,
    attachments,
    step: submission.step,
    submit: () => unlessBusy(submit),
    // Files that are still being shrunk or copied would miss the post.
    busy: busy || gallery.library.busy || gallery.camera.busy || attachments.busy,
  };
}
