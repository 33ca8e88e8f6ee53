import * as z from 'zod';
import { VISIBILITIES } from '../accounts/audiences';
import { DOCUMENT_LIMITS, MAX_DOCUMENT_BYTES } from '../documents';
import { id, line, moment, paragraphs, pictureUrl } from '../fields';
import type { PickField } from '../merge';
import type { BasePost } from './basePost';
import { NO_SCHEDULE } from './schedule';

export const POST_LIMITS = { title: 120, body: 5000, images: 6, groups: 20, hourly: 120 };

export const wordingFields = {
  title: line(POST_LIMITS.title).min(1, 'required'),
  body: paragraphs(POST_LIMITS.body),
};

const postDocument = z.strictObject({
  url: pictureUrl,
  name: line(DOCUMENT_LIMITS.name).min(1, 'required'),
  size: z.number().int().min(1).max(MAX_DOCUMENT_BYTES, 'pdfTooLarge'),
});

const scheduleInput = z.strictObject({
  publishAt: moment.nullable(),
  showUntil: moment.nullable(),
});

/** What `savePost` takes for every type. */
export const baseInput = z.strictObject({
  id,
  sendId: id.nullish(),
  ...wordingFields,
  imageUrls: z.array(pictureUrl).max(POST_LIMITS.images, 'tooMany').nullish(),
  documents: z.array(postDocument).max(DOCUMENT_LIMITS.count, 'tooMany').nullish(),
  schedule: scheduleInput.nullish(),
  noComments: z.boolean().nullish(),
  visibility: z.enum(VISIBILITIES),
  authorGroupId: id.nullish(),
  onWebsite: z.boolean().nullish(),
  municipalityId: id.nullish(),
  groupIds: z.array(id).max(POST_LIMITS.groups, 'tooMany').nullish(),
  teamId: id.nullish(),
});

export type BaseInput = z.output<typeof baseInput>;

/** The input that would save the post as it is. */
export function baseInputOf(post: BasePost): BaseInput {
  return { id: post.id, ...pickBaseFields((_, valueIn) => valueIn(post)) };
}

/** The fields that an edit can change in every type. */
export function pickBaseFields(field: PickField<BaseInput>): Omit<BaseInput, 'id'> {
  return {
    title: field('title', ({ title }) => title),
    body: field('body', ({ body }) => body),
    imageUrls: field('pictures', ({ imageUrls }) => imageUrls),
    documents: field('documents', ({ documents }) => documents ?? []),
    schedule: {
      publishAt: field('publishAt', ({ schedule }) => (schedule ?? NO_SCHEDULE).publishAt),
      showUntil: field('showUntil', ({ schedule }) => (schedule ?? NO_SCHEDULE).showUntil),
    },
    noComments: field('noComments', ({ noComments }) => noComments ?? false),
    ...field('readers', ({ visibility, municipalityId, groupIds, teamId, onWebsite }) => ({
      visibility,
      municipalityId,
      groupIds: groupIds ?? [],
      ...(visibility === 'team' && { teamId }),
      onWebsite,
    })),
  };
}
