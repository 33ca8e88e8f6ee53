import type { User } from '../accounts/user';
import type { Byline } from '../byline';
import type { EventDetails } from '../events/event';
import type { Origin } from '../events/origin';
import type { Group } from '../groups/group';
import { mayInGroup } from '../groups/roles';
import type { MarketDetails } from '../market/market';
import type { Alert } from '../news/alert';
import type { Poll } from '../polls/poll';
import type { SeriesDetails } from '../series/series';

export const SECTIONS = ['feed', 'help', 'market'] as const;
export type Section = (typeof SECTIONS)[number];

export const POST_TYPES = [
  'news',
  'event',
  'discussion',
  'poll',
  'helpSeek',
  'helpOffer',
  'marketOffer',
  'marketSeek',
] as const;
export type PostType = (typeof POST_TYPES)[number];

export const SECTION_OF: Record<PostType, Section> = {
  news: 'feed',
  event: 'feed',
  discussion: 'feed',
  poll: 'feed',
  helpSeek: 'help',
  helpOffer: 'help',
  marketOffer: 'market',
  marketSeek: 'market',
};

export function typesIn(section: Section): PostType[] {
  return POST_TYPES.filter((type) => SECTION_OF[type] === section);
}

export const VISIBILITIES = ['municipality', 'region', 'groups', 'groupInternal'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

/** What only some types of post have. */
export interface PostDetails {
  alert?: Alert;
  poll?: Poll;
  event?: EventDetails;
  series?: SeriesDetails;
  market?: MarketDetails;
}

export type AuthorGroup = Pick<Group, 'name' | 'kind' | 'portraitImageUrl' | 'officialFor'>;

export function authorGroupOf({ name, kind, portraitImageUrl, officialFor }: Group): AuthorGroup {
  return { name, kind, portraitImageUrl, officialFor };
}

/** `posts/{id}`: everything that a card shows, so that a card costs one read. */
export interface Post extends Byline, PostDetails {
  id: string;
  section: Section;
  type: PostType;
  authorGroupId: string | null;
  authorGroup: AuthorGroup | null;
  regionId: string;
  municipalityId: string;
  municipalityName: string;
  visibility: Visibility;
  groupIds: string[];
  audiences: string[];
  inFeed: boolean;
  inHelp: boolean;
  /** One of many dates, which would flood a group's posts, its forum and its website's news. */
  agendaOnly: boolean;
  onWebsite: boolean;
  /** Only on a date that came from a calendar file. */
  origin?: Origin;
  /** Digests of its description and place in that file. Any other text was typed by an editor. */
  fileTexts?: string[];
  title: string;
  body: string;
  imageUrls: string[];
  /** Drafts never leave the device. */
  status: 'published' | 'hidden' | 'closed';
  /** The reported date that this one was hidden along with. */
  hiddenWith?: string;
  commentCount: number;
  /** Those are not counted, but may come back. */
  hasHiddenComments?: boolean;
  thankerIds: string[];
  sendIds: string[];
  createdAt: number;
  /** When its author last changed it. */
  updatedAt: number;
}

/** Whether the person may edit or delete the post, or change its state. */
export function mayManage(user: User, post: Post): boolean {
  const { authorGroupId, authorUserId } = post;
  return authorGroupId ? mayInGroup(user, authorGroupId, 'postAsGroup') : authorUserId === user.id;
}

export function hasAuthor({ authorGroupId, authorUserId }: Post): boolean {
  return authorGroupId !== null || authorUserId !== null;
}

export function postLink(postId: string): `/post/${string}` {
  return `/post/${postId}`;
}
