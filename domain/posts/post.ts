import type { DiscussionPost } from '../discussions/definition';
import type { EventPost } from '../events/eventPost';
import type { HelpPost } from '../help/definition';
import type { Language } from '../language';
import type { MarketPost } from '../market/market';
import { translationOfAlert, type NewsPost } from '../news/alert';
import type { DatePollPost } from '../polls/datePoll';
import type { PollPost } from '../polls/poll';
import type { BasePost, Section, Wording } from '../postBase/basePost';

/** The list of types. The compiler asks for each one below, and in each layer's table. */
export type KnownPost =
  NewsPost | EventPost | DiscussionPost | PollPost | DatePollPost | HelpPost | MarketPost;

export type PostType = KnownPost['type'];

export type PostOf<Type extends PostType> = KnownPost & { type: Type };

/** What an app makes of a type that is newer than itself. */
export type UnknownPost = BasePost<'unknown'>;

/** `posts/{id}`: everything that a card shows, so that a card costs one read. */
export type Post = KnownPost | UnknownPost;

/** What lists and cards need of a type. It is no part of the definition, which brings its schemas. */
interface Listing<P extends BasePost> {
  section: Section;
  /** Another type whose filter chip shows this one too. */
  alsoListedAs?: PostType;
  /** Title and body in another language, if the author gave them. */
  translation?(post: P, language: Language): Wording | undefined;
}

/** In the order in which chips offer them. */
const LISTINGS: { [Type in PostType]: Listing<PostOf<Type>> } = {
  news: { section: 'feed', translation: translationOfAlert },
  // An event is under Help while it lacks helpers.
  event: { section: 'feed', alsoListedAs: 'helpSeek' },
  discussion: { section: 'feed' },
  poll: { section: 'feed' },
  datePoll: { section: 'feed', alsoListedAs: 'poll' },
  helpSeek: { section: 'help' },
  helpOffer: { section: 'help' },
  marketOffer: { section: 'market' },
  marketSeek: { section: 'market' },
};

export const POST_TYPES = Object.keys(LISTINGS) as [PostType, ...PostType[]];

export function sectionOf(type: PostType): Section {
  return LISTINGS[type].section;
}

export function typesIn(section: Section): PostType[] {
  return POST_TYPES.filter((type) => sectionOf(type) === section);
}

/** A type that another of its section already shows needs no filter chip. */
export function hasOwnFilter(type: PostType): boolean {
  return !typesIn(sectionOf(type)).some((other) => other === LISTINGS[type].alsoListedAs);
}

/** The types that one type's filter chip shows. */
export function typesListedAs(chosen: PostType): PostType[] {
  return POST_TYPES.filter((type) => type === chosen || LISTINGS[type].alsoListedAs === chosen);
}

/** A post from a server that may be newer than this app. */
export function decodePost(stored: BasePost): Post {
  const isKnown = POST_TYPES.some((type) => type === stored.type);
  return isKnown ? (stored as Post) : { ...stored, type: 'unknown' };
}

/** The post's title and body for someone who uses that language. */
export function wordingIn(language: Language, post: Post): Wording {
  if (post.type === 'unknown') return post;
  const { translation }: Listing<KnownPost> = LISTINGS[post.type];
  return translation?.(post, language) ?? post;
}
