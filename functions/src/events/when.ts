import { TIME_ZONE } from '@/domain/deployment';
import { dotted } from '@/domain/dotted';
import type { EventTimes } from '@/domain/events/event';
import { withOrdinalFirst } from '@/domain/i18n/french';
import { inEveryLanguage, type Language, type Translated } from '@/domain/language';
import { lastMomentOf } from '@/domain/time/days';

/** "Saturday, 27 March, 20:00–22:00", and how many dates a notice stands for if they are several. */
export function whenOf(times: EventTimes, dateCount = 1): Translated {
  const inAll: Translated = {
    en: `${dateCount} dates in all`,
    de: `insgesamt ${dateCount} Termine`,
    fr: `${dateCount} dates en tout`,
    it: `${dateCount} date in tutto`,
  };
  return inEveryLanguage((language) =>
    dotted(timesIn(language, times), dateCount > 1 && inAll[language]),
  );
}

function timesIn(language: Language, times: EventTimes): string {
  const text = new Intl.DateTimeFormat(`${language}-CH`, {
    timeZone: TIME_ZONE,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    ...(!times.allDay && { hour: '2-digit', minute: '2-digit' }),
  }).formatRange(times.startsAt, times.allDay ? lastMomentOf(times) : times.endsAt);
  // In an Italian range of days, Intl writes "sabato 01".
  const unpadded = text.replace(/ 0(?=\d\s)/g, ' ');
  return language === 'fr' ? withOrdinalFirst(unpadded) : unpadded;
}
