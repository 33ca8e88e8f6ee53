import type { z } from 'zod';
import { discussionDefinition } from '../discussions/definition';
import { eventDefinition } from '../events/definition';
import { helpDefinition } from '../help/definition';
import { marketDefinition } from '../market/definition';
import { newsDefinition } from '../news/definition';
import { datePollDefinition } from '../polls/dateDefinition';
import { pollDefinition } from '../polls/definition';
import type { BasePost } from '../postBase/basePost';
import { plainDefinition, type PostDefinition } from '../postBase/definition';
import type { CalendarDate } from '../postBase/publicDetails';
import type { Post, PostType } from './post';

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
type Definition = (typeof DEFINITIONS)[keyof typeof DEFINITIONS];
type Intersection<Union> = (Union extends unknown ? (part: Union) => void : never) extends (
  all: infer All,
) => void
  ? All
  : never;

export function definitionOf(type: Post['type']): AnyDefinition {
  return type === 'unknown' ? plainDefinition : DEFINITIONS[type];
}

export function dateOf(post: Post): CalendarDate | undefined {
  return definitionOf(post.type).dateOf?.(post);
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
