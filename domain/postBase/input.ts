import * as z from 'zod';
import { VISIBILITIES } from '../accounts/audiences';
import { id, line, paragraphs, pictureUrl } from '../fields';

export const POST_LIMITS = { title: 120, body: 5000, images: 6, groups: 20, hourly: 120 };

export const wordingFields = {
  title: line(POST_LIMITS.title).min(1, 'required'),
  body: paragraphs(POST_LIMITS.body),
};

/** What `savePost` takes for every type. */
export const baseInput = z.strictObject({
  id,
  sendId: id.nullish(),
  ...wordingFields,
  imageUrls: z.array(pictureUrl).max(POST_LIMITS.images, 'tooMany').nullish(),
  visibility: z.enum(VISIBILITIES),
  authorGroupId: id.nullish(),
  onWebsite: z.boolean().nullish(),
  municipalityId: id.nullish(),
  groupIds: z.array(id).max(POST_LIMITS.groups, 'tooMany').nullish(),
});

export type BaseInput = z.output<typeof baseInput>;
