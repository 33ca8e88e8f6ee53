import { useState } from 'react';
import { definitionOf } from '@/domain/posts/definitions';
import type { PostForm } from '@/domain/posts/form';
import { useOneAtATime } from '@/hooks/actions/useOneAtATime';
import { showFailure } from '@/lib/failures';
import { rememberChoices } from '@/lib/outboxes/lastChoices';
import { hasKnownConflict } from '@/lib/outboxes/postEdits';
import { postOutbox } from '@/lib/outboxes/posts';
import { askForNotifications } from '@/lib/push';
import { currentAccount } from '@/lib/stores/session';
import type { Writing } from '@/lib/sync/draft';

/** The props of a screen that stands between the form and the outbox. */
export interface SubmissionStep {
  writing: Writing<PostForm>;
  onDone: (writing: Writing<PostForm>) => void;
  onBack: () => void;
  busy: boolean;
}

type StepName = 'compare' | 'review';

export interface Submission {
  start: (writing: Writing<PostForm>) => Promise<void>;
  /** What the author has yet to decide. */
  step: (SubmissionStep & { name: StepName }) | null;
}

/** Takes a valid form to the outbox, by way of whatever its author must see first. */
export function useSubmission(
  opened: Writing<PostForm>,
  onSubmitted: (form: PostForm) => void,
): Submission {
  const { busy, unlessBusy } = useOneAtATime();
  const [pending, setPending] = useState<{ name: StepName; writing: Writing<PostForm> } | null>(
    () =>
      postOutbox.find(opened.id)?.refusal === 'editConflict'
        ? { name: 'compare', writing: opened }
        : null,
  );

  async function start(writing: Writing<PostForm>): Promise<void> {
    if (hasKnownConflict(writing)) setPending({ name: 'compare', writing });
    else await review(writing);
  }

  async function review(writing: Writing<PostForm>): Promise<void> {
    const { content } = writing;
    if (definitionOf(content.type).needsReview?.(content)) setPending({ name: 'review', writing });
    else await send(writing);
  }

  async function send(writing: Writing<PostForm>): Promise<void> {
    rememberChoices(currentAccount().user, writing.content);
    await postOutbox.submit(writing).then(() => onSubmitted(writing.content), showFailure);
    askForNotifications();
  }

  const next = pending?.name === 'compare' ? review : send;
  return {
    start,
    step: pending && {
      ...pending,
      onDone: (writing) => unlessBusy(() => next(writing)),
      onBack: () => setPending(null),
      busy,
    },
  };
}
