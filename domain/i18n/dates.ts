/** Dates in words, in the region's time, for the app, pushes and pages alike. */
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { frCH } from 'date-fns/locale/fr-CH';
import { itCH } from 'date-fns/locale/it-CH';
import { dotted } from '../dotted';
import { DAY, MINUTE } from '../durations';
import type { Language } from '../language';
import { dayOf, lastMomentOf, type Period } from '../time/days';
import { readingAt } from '../time/zone';
import { withOrdinalFirst } from './french';
import type { dates } from './texts/dates';
import type { Translator } from './translator';

const LOCALES: Record<Language, Locale> = { de, fr: frCH, it: itCH, en: enGB };

export type DateStyle = keyof typeof dates.patterns;
type DayStyle = 'day' | 'longDay';
export type Times = Period & { allDay?: boolean };

export function momentText({ t, language }: Translator, moment: number, style: DateStyle): string {
  const text = format(readingAt(moment), t(`dates.patterns.${style}`), {
    locale: LOCALES[language],
  });
  return language === 'fr' ? withOrdinalFirst(text) : text;
}

/** "5 minutes ago", or the date once that says more. */
export function ageText(translator: Translator, moment: number, now: number): string {
  if (now - moment < MINUTE) return translator.t('dates.justNow');
  if (now - moment >= 7 * DAY) return momentText(translator, moment, 'date');
  const locale = LOCALES[translator.language];
  return formatDistanceStrict(moment, now, { locale, addSuffix: true, roundingMethod: 'trunc' });
}

/** "Sat 27 Mar", with the year unless it is this one. */
export function dayText(
  translator: Translator,
  moment: number,
  now: number,
  style: DayStyle,
): string {
  const day = momentText(translator, moment, style);
  const year = momentText(translator, moment, 'year');
  return year === momentText(translator, now, 'year') ? day : `${day} ${year}`;
}

const isOneDay = (times: Period): boolean => dayOf(times.startsAt) === dayOf(lastMomentOf(times));

/** "Sat 27 Mar, 20:00–22:00". Hermes has no `formatRange` to do this. */
export function timesText(
  translator: Translator,
  times: Times,
  now: number,
  style: DayStyle,
): string {
  const day = (moment: number): string => dayText(translator, moment, now, style);
  const time = (moment: number): string => momentText(translator, moment, 'time');
  const { startsAt, endsAt, allDay } = times;
  if (allDay && isOneDay(times)) return dotted(day(startsAt), translator.t('events.allDay'));
  if (allDay) return `${day(startsAt)} – ${day(lastMomentOf(times))}`;

  if (isOneDay(times)) return `${day(startsAt)}, ${hoursText(translator, times)}`;
  return `${day(startsAt)}, ${time(startsAt)} – ${day(endsAt)}, ${time(endsAt)}`;
}

/** "20:00–22:00", or "20:00" for what has no end. */
export function hoursText(translator: Translator, { startsAt, endsAt }: Period): string {
  return [...new Set([startsAt, endsAt])].map((at) => momentText(translator, at, 'time')).join('–');
}

/** For a list that shows the day already: only the hours, unless there are several days. */
export function timesUnderDayText(translator: Translator, times: Times, now: number): string {
  if (!isOneDay(times)) return timesText(translator, times, now, 'day');
  return times.allDay ? translator.t('events.allDay') : hoursText(translator, times);
}
