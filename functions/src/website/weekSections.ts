import { dotted } from '@/domain/dotted';
import { groupBy } from '@/domain/groupBy';
import { momentText, timesUnderDayText } from '@/domain/i18n/dates';
import type { Translator } from '@/domain/i18n/translator';
import { plainText } from '@/domain/plainText';
import type { Post } from '@/domain/posts/post';
import { excerpt } from '@/domain/text';
import { dayOf, DAYS_A_WEEK, overlaps } from '@/domain/time/days';
import { keyOfDays, lastDayOf, noteOn, periodOfPickup } from '@/domain/waste/zone';
import type { Context } from '../core/services';
import { shownPost } from './shownPost';
import type { Week } from './weekContent';

export interface WeekEntry {
  /** Where paper runs out, the lower ranks stay: each day gets one event before any gets two. */
  rank: number;
  time?: string;
  label?: string;
  name: string;
  url?: string;
  details: string;
  text?: string;
  validUntil?: number;
}

interface Section {
  heading: string;
  isUrgent?: boolean;
  entries: WeekEntry[];
}

const FIRST_RANKS = { alerts: -100, waste: -50, official: -2, events: 0, others: 2 };
const TEXT_LENGTHS = { alerts: 400, official: 160, others: 80 };

export function sectionsOf(week: Week, translator: Translator, context: Context): Section[] {
  const { t, language } = translator;

  function noticeEntries(notices: Post[], kind: keyof typeof TEXT_LENGTHS): WeekEntry[] {
    return notices.map((post, index) => {
      const { title, label, url, facts, body, validUntil } = shownPost(post, language, context);
      const day = momentText(translator, post.createdAt, 'dayAndMonth');
      const posted = t('pages.week.posted', { day });
      return {
        ...{ label, url, validUntil, name: title, rank: FIRST_RANKS[kind] + index },
        details: dotted(...facts, kind === 'others' && post.authorGroup?.name, posted),
        text: excerpt(plainText(body), TEXT_LENGTHS[kind]),
      };
    });
  }

  /** What began before today stands under today. */
  function eventEntries(day: number): WeekEntry[] {
    return week.events
      .filter(({ date }) => dayOf(Math.max(date.startsAt, week.startsAt)) === day)
      .map((post, index) => {
        const { title, label, url } = shownPost(post, language, context);
        return {
          ...{ label, url, name: title, rank: FIRST_RANKS.events + index },
          time: timesUnderDayText(translator, post.date, context.now),
          details: dotted(post.date.place, post.authorGroup?.name),
          validUntil: post.date.endsAt,
        };
      });
  }

  const days = Array.from({ length: DAYS_A_WEEK }, (_, later) => dayOf(week.startsAt, later));
  return [
    {
      heading: t('pages.week.alerts'),
      isUrgent: true,
      entries: noticeEntries(week.alerts, 'alerts'),
    },
    { heading: t('pages.week.official'), entries: noticeEntries(week.officialNotices, 'official') },
    { heading: t('waste.title'), entries: wasteEntries(week, translator) },
    ...days.map((day) => ({
      heading: momentText(translator, day, 'longDay'),
      entries: eventEntries(day),
    })),
    { heading: t('pages.week.others'), entries: noticeEntries(week.otherNotices, 'others') },
  ].filter(({ entries }) => entries.length > 0);
}

/** One entry a day for all zones. A kind names its zones, unless it is collected in all. */
function wasteEntries(week: Week, translator: Translator): WeekEntry[] {
  const pickups = week.zones
    .flatMap((zone) =>
      zone.pickups
        .filter((pickup) => overlaps(periodOfPickup(pickup), week))
        .map((pickup) => ({ ...pickup, zoneName: zone.name, note: noteOn(zone, [pickup.kind]) })),
    )
    .sort((one, other) => one.day - other.day || one.kind.localeCompare(other.kind, 'de'));

  return groupBy(pickups, keyOfDays).map((together) => {
    const days = new Set(together.flatMap((pickup) => [pickup.day, lastDayOf(pickup)]));
    const kinds = together.map(({ kind, note }) => {
      const alike = together.filter((other) => other.kind === kind && other.note === note);
      const zones = alike.map(({ zoneName }) => zoneName).sort();
      const where = zones.length === week.zones.length ? kind : `${kind} (${zones.join(', ')})`;
      return note ? `${where}: ${note}` : where;
    });
    return {
      rank: FIRST_RANKS.waste,
      name: [...days].map((day) => momentText(translator, day, 'longDay')).join(' – '),
      details: dotted(...new Set(kinds)),
    };
  });
}
