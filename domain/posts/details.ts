import type { EventInput } from '../events/calls';
import { revisedEvent } from '../events/event';
import { revisedItem } from '../market/market';
import { revisedAlert } from '../news/alert';
import { revisedPoll } from '../polls/poll';
import { refuseUnless } from '../refusal';
import { newSeries } from '../series/series';
import type { PostInput } from './calls';
import type { Post, PostDetails } from './post';

/** The part of a post that depends on its type, as this save leaves it. */
export function detailsOf(input: PostInput, before: Post | undefined, now: number): PostDetails {
  switch (input.type) {
    case 'news':
      return input.alert ? { alert: revisedAlert(input.alert, before?.alert, now) } : {};
    case 'event':
      refuseUnless(input.event, 'invalidInput', 'event');
      return {
        event: revisedEvent(input.event, before?.event, now),
        ...seriesOf(input, input.event, before),
      };
    case 'poll':
      refuseUnless(input.poll, 'invalidInput', 'poll');
      return { poll: revisedPoll(input.poll, before?.poll, now) };
    case 'marketOffer':
    case 'marketSeek':
      refuseUnless(input.market, 'invalidInput', 'market');
      return { market: revisedItem(input.market, before?.market) };
    default:
      return {};
  }
}

function seriesOf({ id, repeat }: PostInput, event: EventInput, before?: Post): PostDetails {
  return repeat && !before ? { series: newSeries(id, event.startsAt, repeat) } : {};
}
