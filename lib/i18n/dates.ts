import { tz } from '@date-fns/tz';
import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';
import { frCH } from 'date-fns/locale/fr-CH';
import { itCH } from 'date-fns/locale/it-CH';
import { TIME_ZONE } from '@/domain/deployment';
import { DAY, MINUTE } from '@/domain/durations';
import { withOrdinalFirst } from '@/domain/i18n/french';
import type { dates } from '@/domain/i18n/texts/dates';
import type { Language } from '@/domain/language';
import { currentLanguage, i18n } from '.';

const LOCALES: Record<Language, Locale> = { de, fr: frCH, it: itCH, en: enGB };

export type DateStyle = keyof typeof dates.patterns;

/** A moment in the region's time and the reader's language. */
export function formatMoment(moment: number, style: DateStyle): string {
  const language = currentLanguage();
  const options = { locale: LOCALES[language], in: tz(TIME_ZONE) };
  const text = format(moment, i18n.t(`dates.patterns.${style}`), options);
  return language === 'fr' ? withOrdinalFirst(text) : text;
}

/** "5 minutes ago", or the date once that says more. */
export function formatAge(moment: number, now: number): string {
  if (now - moment < MINUTE) return i18n.t('dates.justNow');
  if (now - moment >= 7 * DAY) return formatMoment(moment, 'date');
  const locale = LOCALES[currentLanguage()];
  return formatDistanceStrict(moment, now, { locale, addSuffix: true, roundingMethod: 'trunc' });
}
