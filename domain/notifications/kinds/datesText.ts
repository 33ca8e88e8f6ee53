import { dotted } from '../../dotted';
import type { EventTimes } from '../../events/event';
import { hoursText, timesText } from '../../i18n/dates';
import type { Translator } from '../../i18n/translator';
import { dayOf, lastMomentOf } from '../../time/days';
import type { DateNews, Dates } from './dateNews';

/** A line for each date: "Rehearsal · Tuesday 2 March, 19:30–21:30 (was 20:00–22:00) · Church". */
export function datesText({ dates, more }: Dates, translator: Translator, now: number): string {
  const { t } = translator;
  const lines = dates.map((date) => {
    const { title, place, oldPlace, count } = date;
    return dotted(
      title,
      whenText(date, translator, now),
      oldPlace
        ? t('notices.events.insteadOf', { is: place || t('notices.events.noPlace'), was: oldPlace })
        : place,
      count !== undefined && t('notices.events.inAll', { dates: count }),
    );
  });
  return [...lines, ...(more ? [t('notices.events.more', { count: more })] : [])].join('\n');
}

function whenText({ times, oldTimes }: DateNews, translator: Translator, now: number): string {
  const inFull = (some: EventTimes): string => timesText(translator, some, now, 'longDay');
  if (!oldTimes) return inFull(times);
  const moments = [times, oldTimes].flatMap((some) => [some.startsAt, lastMomentOf(some)]);
  const keepsDay = !oldTimes.allDay && moments.every((at) => dayOf(at) === dayOf(times.startsAt));
  const was = keepsDay ? hoursText(translator, oldTimes) : inFull(oldTimes);
  return translator.t('notices.events.insteadOf', { is: inFull(times), was });
}
