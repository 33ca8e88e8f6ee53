import { isGuest, municipalityOf, type Account, type User } from '../accounts/user';
import { NO_SCHEDULE, type Schedule } from '../postBase/schedule';
import { homeOfAuthor, mayAddressMunicipality } from './addressing';
import type { PostInput } from './calls';
import { blankTypeForms, definitionOf, type TypeForms } from './definitions';
import { savedInputOf } from './edit';
import { POST_TYPES, type KnownPost, type PostType } from './post';

/** What form, call and stored post have in the same shape. */
type CommonFields = Pick<
  KnownPost,
  | 'type'
  | 'title'
  | 'body'
  | 'visibility'
  | 'municipalityId'
  | 'groupIds'
  | 'teamId'
  | 'authorGroupId'
  | 'onWebsite'
>;

function commonFields(of: CommonFields): CommonFields {
  const { type, title, body, visibility, municipalityId, groupIds, authorGroupId, onWebsite } = of;
  const readers = { visibility, municipalityId, groupIds, teamId: of.teamId ?? null, onWebsite };
  return { type, title, body, authorGroupId, ...readers };
}

/**
 * A post as it stands in the composer and in a draft. It has the fields of every type, so that
 * trying another type loses nothing.
 */
export interface PostForm extends CommonFields, TypeForms {
  /** The post as it was when the edit began. */
  original: KnownPost | null;
  /** The group from whose forum a new post was begun. It stays there. */
  forumId: string | null;
  schedule: Schedule;
  noComments: boolean;
}

/** Whom a person's own post goes to unless they choose otherwise. */
export function usualReaders(user: User): Pick<PostForm, 'visibility' | 'groupIds'> {
  const ownIds = Object.keys(user.groups);
  if (isGuest(user)) return { visibility: 'groups', groupIds: ownIds.length === 1 ? ownIds : [] };
  const hasNobodyToAddress = user.defaultVisibility === 'groups' && ownIds.length === 0;
  return { visibility: hasNobodyToAddress ? 'municipality' : user.defaultVisibility, groupIds: [] };
}

export function blankPostForm(user: User, type: PostType, now: number): PostForm {
  return {
    original: null,
    forumId: null,
    type,
    title: '',
    body: '',
    ...usualReaders(user),
    municipalityId: municipalityOf(user),
    teamId: null,
    authorGroupId: null,
    onWebsite: false,
    schedule: NO_SCHEDULE,
    noComments: false,
    ...blankTypeForms(now),
  };
}

/** A draft lacks the fields that the form has gained since it was written. They start blank. */
export function completedPostForm(stored: PostForm, user: User, now: number): PostForm {
  const parts = Object.entries(blankTypeForms(now)).flatMap(([name, blank]) => {
    const typed = stored[name as keyof PostForm];
    return blank && typeof typed === 'object' ? [[name, Object.assign({}, blank, typed)]] : [];
  });
  return { ...blankPostForm(user, stored.type, now), ...stored, ...Object.fromEntries(parts) };
}

/** The form for editing the post, as it is or with an edit already in it. */
export function postFormOf(
  post: KnownPost,
  user: User,
  now: number,
  input: PostInput = savedInputOf(post),
): PostForm {
  return {
    ...blankPostForm(user, post.type, now),
    original: post,
    ...commonFields({
      ...input,
      authorGroupId: post.authorGroupId,
      municipalityId: input.municipalityId ?? post.municipalityId,
      groupIds: input.groupIds ?? post.groupIds,
      teamId: input.teamId ?? post.teamId,
      onWebsite: input.onWebsite ?? post.onWebsite,
    }),
    schedule: input.schedule ?? NO_SCHEDULE,
    noComments: input.noComments ?? false,
    ...definitionOf(post.type).formOf(input),
  };
}

/** A draft that was written before a move goes to its author's new municipality. */
export function atPresentHome(form: PostForm, account: Account): PostForm {
  if (mayAddressMunicipality(form, form.original ?? undefined, account)) return form;
  return { ...form, municipalityId: homeOfAuthor(account.user, form.authorGroupId) };
}

export function postInputOf(id: string, form: PostForm): PostInput {
  const details = definitionOf(form.type).inputOf(form, form.original ?? undefined);
  const { authorGroupId, schedule, noComments } = form;
  return { id, ...commonFields(form), ...(authorGroupId && { schedule, noComments }), ...details };
}

/** Whether saving the form leaves the post waiting for its time. */
export function isForLater(
  form: Pick<PostForm, 'authorGroupId' | 'schedule'>,
  now: number,
): boolean {
  return form.authorGroupId !== null && (form.schedule.publishAt ?? 0) > now;
}

export function isUrgent(form: PostForm): boolean {
  return definitionOf(form.type).isUrgent?.(form) ?? false;
}

export function isBlank(form: PostForm): boolean {
  const details = POST_TYPES.flatMap((type) => definitionOf(type).formTexts?.(form) ?? []);
  return [form.title, form.body, ...details].join('').trim() === '';
}
