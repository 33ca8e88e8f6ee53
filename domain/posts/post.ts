import type { DiscussionPost } from '../discussions/definition';
import type { EventPost } from '../events/eventPost';
import type { HelpPost } from '../help/definition';
import type { MarketPost } from '../market/market';
import type { NewsPost } from '../news/alert';
import type { DatePollPost } from '../polls/datePoll';
import type { PollPost } from '../polls/poll';
import type { BasePost } from '../postBase/basePost';

/** The list of types. The compiler asks for each in `DEFINITIONS`, `POST_AREAS` and `VIEWS`. */
export type KnownPost =
  NewsPost | EventPost | DiscussionPost | PollPost | DatePollPost | HelpPost | MarketPost;

export type PostType = KnownPost['type'];

export type PostOf<Type extends PostType> = KnownPost & { type: Type };

/** What an app makes of a type that is newer than itself. */
export type UnknownPost = BasePost<'unknown'>;

/** `posts/{id}`: everything that a card shows, so that a card costs one read. */
export type Post = KnownPost | UnknownPost;
