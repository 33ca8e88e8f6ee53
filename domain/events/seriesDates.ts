import type { BasePost } from '../postBase/basePost';
import type { SeriesDetails } from '../series/series';
import { needsHelp } from '../shifts/shift';
import { isOver, takesAnswers } from './event';
import { byStart, isEvent, type EventPost } from './eventPost';

export type SeriesDate = EventPost & { series: SeriesDetails };

export function isSeriesDate(post: BasePost | null | undefined): post is SeriesDate {
  return isEvent(post) && post.series !== undefined;
}

/** A date that went to a team cannot stand for the others, since not all their readers see it. */
function shownInOrder<One extends EventPost>(dates: One[], now: number): One[] {
  const shown = dates.filter(({ status }) => status !== 'hidden').sort(byStart);
  const forAll = shown.filter(({ visibility }) => visibility !== 'team');
  return forAll.some(({ event }) => !isOver(event, now)) ? forAll : shown;
}

/** The date that stands for its series in the feed: the next to take place, while there is one. */
export function cardOf<One extends EventPost>(dates: One[], now: number): One | undefined {
  const shown = shownInOrder(dates, now);
  return (
    shown.find(({ event }) => takesAnswers(event, now)) ??
    shown.find(({ event }) => !isOver(event, now)) ??
    shown.at(-1)
  );
}

/** The date that stands for its series under Help: the next with an open shift. */
export function helpCardOf(dates: SeriesDate[], now: number): SeriesDate | undefined {
  return shownInOrder(dates, now).find(({ event }) => needsHelp(event, now));
}

/** Only the card is in lists of posts. Every date is in the agendas. */
export function listing(isCard: boolean): { inFeed: boolean; agendaOnly: boolean } {
  return { inFeed: isCard, agendaOnly: !isCard };
}
