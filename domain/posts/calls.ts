import * as z from 'zod';

import { contract } from '../contract';
import { eventInput } from '../events/calls';
import { id, line, moment, paragraphs, pictureUrl } from '../fields';
import { LANGUAGES } from '../language';
import { ITEM_STATES, marketInput } from '../market/market';
import { pollInput } from '../polls/calls';
import { repeatInput } from '../series/calls';
import { POST_TYPES, VISIBILITIES } from './post';

export const POST_LIMITS = { title: 120, body: 5000, images: 6, groups: 20, hourly: 120 };

const wording = {
  title: line(POST_LIMITS.title).min(1, 'required'),
  body: paragraphs(POST_LIMITS.body),
};

const alertInput = z.strictObject({
  endsAt: moment,
  translation: z.strictObject({ language: z.enum(LANGUAGES), ...wording }).nullish(),
});

export const postInput = z.strictObject({
  id,
  sendId: id.nullish(),
  type: z.enum(POST_TYPES),
  ...wording,
  imageUrls: z.array(pictureUrl).max(POST_LIMITS.images, 'tooMany').nullish(),
  visibility: z.enum(VISIBILITIES),
  authorGroupId: id.nullish(),
  onWebsite: z.boolean().nullish(),
  municipalityId: id.nullish(),
  groupIds: z.array(id).max(POST_LIMITS.groups, 'tooMany').nullish(),
  alert: alertInput.nullish(),
  poll: pollInput.nullish(),
  event: eventInput.nullish(),
  /** Makes a new event the first date of a series. */
  repeat: repeatInput.nullish(),
  /** Makes the same edit to the later dates of its series. */
  andFollowing: z.boolean().nullish(),
  market: marketInput.nullish(),
});

export type PostInput = z.output<typeof postInput>;

/** Creates the post, or edits it when the id exists. */
export const savePostCall = contract('savePost', postInput).returning<void>();

export const deletePostCall = contract(
  'deletePost',
  z.strictObject({ postId: id }),
).returning<void>();

const mark = z.enum([...ITEM_STATES, 'open', 'settled']);

/** The state of a market item, or of a help post. */
export type PostMark = z.output<typeof mark>;

export const markPostCall = contract(
  'markPost',
  z.strictObject({ postId: id, mark }),
).returning<void>();
