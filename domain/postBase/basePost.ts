import {
  audience,
  audiencesWhenShown,
  sharesAudience,
  type Addressing,
} from '../accounts/audiences';
import type { User } from '../accounts/user';
import type { Byline } from '../byline';
import type { PostDocument } from '../documents';
import type { Group } from '../groups/group';
import { mayInGroup } from '../groups/roles';
import { isUnlisted, type Phase, type Schedule } from './schedule';

export const SECTIONS = ['feed', 'help', 'market'] as const;
export type Section = (typeof SECTIONS)[number];

/** More than fit on a phone's screen. */
export const CARDS_AT_START = 6;

export type AuthorGroup = Pick<Group, 'name' | 'kind' | 'portraitImageUrl' | 'officialFor'>;

export function authorGroupOf({ name, kind, portraitImageUrl, officialFor }: Group): AuthorGroup {
  return { name, kind, portraitImageUrl, officialFor };
}

export interface Wording {
  title: string;
  body: string;
}

/** What every post has, whatever its type. */
export interface BasePost<Type extends string = string> extends Byline, Addressing, Wording {
  id: string;
  section: Section;
  type: Type;
  authorGroup: AuthorGroup | null;
  municipalityName: string;
  audiences: string[];
  inFeed: boolean;
  inHelp: boolean;
  /** Whose lists show it: `EVERYONE`, or from a day after `settledAt` the id of its author. */
  listedFor: string | null;
  /** When the item was sold, or the help found. */
  settledAt?: number | null;
  /** Keeps the many dates of a series out of a group's posts, its forum and its website's news. */
  agendaOnly: boolean;
  onWebsite: boolean;
  /** Its editor agreed to publish only the title and text, so its page shows no picture. */
  hasPrivatePictures?: true;
  imageUrls: string[];
  documents?: PostDocument[];
  /** Those of `documents`, by which a query finds the posts that hold a file. */
  documentUrls?: string[];
  noComments?: boolean;
  schedule?: Schedule;
  /** Where it stands in its schedule. A job moves it on. */
  phase?: Phase;
  /** Drafts never leave the device. */
  status: 'published' | 'hidden' | 'closed';
  /** The post whose case hid this one, as for the dates of a series. */
  hiddenWith?: string;
  /** The group at the top of whose forum it stands. */
  pinnedIn?: string;
  commentCount: number;
  /** Hidden comments are not counted, but may come back. */
  hasHiddenComments?: boolean;
  thanksCount: number;
  sendIds: string[];
  createdAt: number;
  /** When its author last changed it. */
  updatedAt: number;
}

export const EVERYONE = 'everyone';

type Standing = Pick<BasePost, 'status' | 'phase'>;

/** Neither hidden, nor waiting for its time, nor ended. */
export function isShown(post: Standing): boolean {
  return post.status !== 'hidden' && !isUnlisted(post);
}

export function audiencesOfPost(post: Addressing & Standing): string[] {
  return isShown(post) ? audiencesWhenShown(post) : [];
}

/** Its pictures and PDFs, which the media store keeps alike. */
export function mediaUrlsOf(post: Pick<BasePost, 'imageUrls' | 'documentUrls'>): string[] {
  return [...post.imageUrls, ...(post.documentUrls ?? [])];
}

/** The same test that `mayReadPost` makes in firestore.rules. */
export function mayRead(user: User, post: BasePost): boolean {
  return sharesAudience(user.audiences, post.audiences) || mayManage(user, post);
}

/**
 * Whether the person may edit or delete the post, or change its state. Having written it is not
 * enough: a group's post needs a role, and a post in a forum or to a team a membership.
 */
export function mayManage(user: User, post: BasePost): boolean {
  if (post.teamId && !user.audiences.includes(audience.team(post.teamId))) return false;
  if (post.authorGroupId) return mayInGroup(user, post.authorGroupId, 'postAsGroup');
  const forumId = forumOf(post);
  return post.authorUserId === user.id && (!forumId || mayInGroup(user, forumId, 'takePart'));
}

/** The group in whose forum the post was written. */
export function forumOf({ visibility, groupIds }: Addressing): string | undefined {
  return visibility === 'groupInternal' || visibility === 'team' ? groupIds[0] : undefined;
}

export function hasAuthor({ authorGroupId, authorUserId }: BasePost): boolean {
  return authorGroupId !== null || authorUserId !== null;
}

/** What saving a post or comment answers: nothing, unless others cannot see it. */
export type SaveResult = { hidden: true } | undefined;

export function saveResult(hidden: boolean): SaveResult {
  return hidden ? { hidden } : undefined;
}

export function postLink(postId: string): `/post/${string}` {
  return `/post/${postId}`;
}
