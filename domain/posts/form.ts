import { z } from 'zod';

import type { Account, User } from '../accounts/user';
import { blankEventForm, eventFormOf, eventInputOf, type EventForm } from '../events/form';
import type { PollInput } from '../polls/calls';
import { blankPollForm, pollFormOf } from '../polls/form';
import { Refusal } from '../refusal';
import { addressingOf } from './addressing';
import { postInput, type PostInput } from './calls';
import { detailsOf } from './details';
import type { Post, PostType, Visibility } from './post';

/**
 * A post as it stands in the composer and in a draft. It has the fields of every type, so that
 * trying another type loses nothing.
 */
export interface PostForm {
  /** The post as it was when the edit began. */
  original: Post | null;
  type: PostType;
  title: string;
  body: string;
  visibility: Visibility;
  municipalityId: string;
  groupIds: string[];
  poll: PollInput;
  event: EventForm;
}

export function blankPostForm(user: User, type: PostType, now: number): PostForm {
  return {
    original: null,
    type,
    title: '',
    body: '',
    visibility: user.defaultVisibility,
    municipalityId: user.homeMunicipalityId,
    groupIds: [],
    poll: blankPollForm(now),
    event: blankEventForm(now),
  };
}

export function postFormOf(post: Post, user: User, now: number): PostForm {
  const { title, body, visibility, municipalityId, groupIds } = post;
  return {
    ...blankPostForm(user, post.type, now),
    original: post,
    title,
    body,
    visibility,
    municipalityId,
    groupIds,
    ...(post.poll && { poll: pollFormOf(post.poll) }),
    ...(post.event && { event: eventFormOf(post.event) }),
  };
}

export function postInputOf(id: string, form: PostForm): PostInput {
  const { type, title, body, visibility, municipalityId, groupIds } = form;
  return {
    id,
    type,
    title,
    body,
    visibility,
    municipalityId,
    groupIds,
    ...(type === 'poll' && { poll: form.poll }),
    ...(type === 'event' && { event: eventInputOf(form.event) }),
  };
}

/** Holds the form to the very rules that the server applies, each problem at its field. */
export function postFormSchema(
  account: Account,
  original: Post | null,
  now: () => number,
): z.ZodType<PostInput, PostForm> {
  const checked = postInput.superRefine((input, context) => {
    try {
      detailsOf(input, original ?? undefined, now());
      addressingOf(input, original ?? undefined, account);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const path = String(error.details.field ?? 'type').split('.');
      context.addIssue({ code: 'custom', message: error.code, path });
    }
  });
  return z
    .custom<PostForm>()
    .transform((form) => postInputOf('draft', form))
    .pipe(checked);
}
