import type { User } from '../accounts/user';
import { blankEventForm, eventFormOf, eventInputOf, type EventForm } from '../events/form';
import { BLANK_MARKET_FORM, marketFormOf, marketInputOf, type MarketForm } from '../market/form';
import { alertFormOf, alertInputOf, blankAlertForm, type AlertForm } from '../news/form';
import type { PollInput } from '../polls/calls';
import { blankPollForm, pollFormOf } from '../polls/form';
import { SINGLE_DATE, type SeriesForm } from '../series/form';
import type { PostInput } from './calls';
import { SECTION_OF, type Post, type PostType } from './post';

/** What form, call and stored post have in the same shape. */
type CommonFields = Pick<
  Post,
  | 'type'
  | 'title'
  | 'body'
  | 'visibility'
  | 'municipalityId'
  | 'groupIds'
  | 'authorGroupId'
  | 'onWebsite'
>;

function commonFields(of: CommonFields): CommonFields {
  const { type, title, body, visibility, municipalityId, groupIds, authorGroupId, onWebsite } = of;
  return { type, title, body, visibility, municipalityId, groupIds, authorGroupId, onWebsite };
}

/**
 * A post as it stands in the composer and in a draft. It has the fields of every type, so that
 * trying another type loses nothing.
 */
export interface PostForm extends CommonFields, SeriesForm {
  /** The post as it was when the edit began. */
  original: Post | null;
  alert: AlertForm;
  poll: PollInput;
  event: EventForm;
  market: MarketForm;
}

export function blankPostForm(user: User, type: PostType, now: number): PostForm {
  const hasNobodyToAddress =
    user.defaultVisibility === 'groups' && Object.keys(user.groups).length === 0;
  return {
    original: null,
    type,
    title: '',
    body: '',
    visibility: hasNobodyToAddress ? 'municipality' : user.defaultVisibility,
    municipalityId: user.homeMunicipalityId,
    groupIds: [],
    authorGroupId: null,
    onWebsite: false,
    alert: blankAlertForm(now),
    poll: blankPollForm(now),
    event: blankEventForm(now),
    ...SINGLE_DATE,
    market: BLANK_MARKET_FORM,
  };
}

/** A draft lacks the fields that the form has gained since it was written. They start blank. */
export function completedPostForm(stored: PostForm, user: User, now: number): PostForm {
  const blank = blankPostForm(user, stored.type, now);
  return {
    ...blank,
    ...stored,
    alert: { ...blank.alert, ...stored.alert },
    poll: { ...blank.poll, ...stored.poll },
    event: { ...blank.event, ...stored.event },
    market: { ...blank.market, ...stored.market },
  };
}

export function postFormOf(post: Post, user: User, now: number): PostForm {
  return {
    ...blankPostForm(user, post.type, now),
    original: post,
    ...commonFields(post),
    ...(post.alert && { alert: alertFormOf(post.alert) }),
    ...(post.poll && { poll: pollFormOf(post.poll) }),
    ...(post.event && { event: eventFormOf(post.event) }),
    ...(post.market && { market: marketFormOf(post.market) }),
  };
}

export function postInputOf(id: string, form: PostForm): PostInput {
  const { type, repeat, andFollowing } = form;
  return {
    id,
    ...commonFields(form),
    ...(type === 'news' && form.alert.isOn && { alert: alertInputOf(form.alert) }),
    ...(type === 'poll' && { poll: form.poll }),
    ...(type === 'event' && { event: eventInputOf(form.event), repeat, andFollowing }),
    ...(SECTION_OF[type] === 'market' && { market: marketInputOf(form.market) }),
  };
}
