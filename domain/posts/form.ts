import type { User } from '../accounts/user';
import { blankEventForm, eventFormOf, eventInputOf, type EventForm } from '../events/form';
import { BLANK_MARKET_FORM, marketFormOf, marketInputOf, type MarketForm } from '../market/form';
import type { PollInput } from '../polls/calls';
import { blankPollForm, pollFormOf } from '../polls/form';
import type { PostInput } from './calls';
import { SECTION_OF, type Post, type PostType, type Visibility } from './post';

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
  market: MarketForm;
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
    market: BLANK_MARKET_FORM,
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
    ...(post.market && { market: marketFormOf(post.market) }),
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
    ...(SECTION_OF[type] === 'market' && { market: marketInputOf(form.market) }),
  };
}
