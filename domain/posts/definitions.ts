import type { z } from 'zod';
import { discussionDefinition } from '../discussions/definition';
import { eventDefinition } from '../events/definition';
import { helpDefinition } from '../help/definition';
import type { Language } from '../language';
import { marketDefinition } from '../market/definition';
import { newsDefinition } from '../news/definition';
import { datePollDefinition } from '../polls/dateDefinition';
import { pollDefinition } from '../polls/definition';
import type { BasePost, Section, Wording } from '../postBase/basePost';
import { plainDefinition, type PostDefinition } from '../postBase/definition';
import type { Post, PostType } from './post';

/** In the order in which chips offer them. */
const DEFINITIONS = {
  news: newsDefinition,
  event: eventDefinition,
  discussion: discussionDefinition,
  poll: pollDefinition,
  datePoll: datePollDefinition,
  helpSeek: helpDefinition,
  helpOffer: helpDefinition,
  marketOffer: marketDefinition,
  marketSeek: marketDefinition,
} satisfies Record<PostType, AnyDefinition>;

type AnyDefinition = PostDefinition<BasePost, z.ZodRawShape, object>;
type Definition = (typeof DEFINITIONS)[PostType];
type Intersection<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

export const POST_TYPES = Object.keys(DEFINITIONS) as [PostType, ...PostType[]];

export function definitionOf(type: Post['type']): AnyDefinition {
  return type === 'unknown' ? plainDefinition('feed') : DEFINITIONS[type];
}

/** What all types together add to the input of `savePost`. */
export const TYPE_FIELDS: Intersection<Definition['fields']> = Object.assign(
  {},
  ...Object.values(DEFINITIONS).map(({ fields }) => fields),
);

/** What all types together add to the composer's form. */
export type TypeForms = Intersection<ReturnType<Definition['blankForm']>>;

export function blankTypeForms(now: number): TypeForms {
  return Object.assign({}, ...Object.values(DEFINITIONS).map((type) => type.blankForm(now)));
}

export function sectionOf(type: PostType): Section {
  return DEFINITIONS[type].section;
}

export function typesIn(section: Section): PostType[] {
  return POST_TYPES.filter((type) => sectionOf(type) === section);
}

/** A type that another of its section already shows needs no filter chip. */
export function hasOwnFilter(type: PostType): boolean {
  return !typesIn(sectionOf(type)).some((other) => other === DEFINITIONS[type].alsoListedAs);
}

/** The types that one type's filter chip shows. */
export function typesListedAs(chosen: PostType): PostType[] {
  return POST_TYPES.filter((type) => type === chosen || DEFINITIONS[type].alsoListedAs === chosen);
}

/** A post from a server that may be newer than this app. */
export function decodePost(stored: BasePost): Post {
  const isKnown = POST_TYPES.some((type) => type === stored.type);
  return isKnown ? (stored as Post) : { ...stored, type: 'unknown' };
}

/** The post's title and body for someone who uses that language. */
export function wordingIn(language: Language, post: Post): Wording {
  return definitionOf(post.type).translation?.(post, language) ?? post;
}
