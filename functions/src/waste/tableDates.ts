import { isExists } from 'date-fns/isExists';
import { withoutInvisible } from '@/domain/text';
import { momentOf } from '@/domain/time/zone';
import { monthNumbers, namesOf } from './dateWords';

const TIME_OF_DAY = /(?:,? |T)\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?$/i;
const WITH_SLASHES = /^(\d\d?)[/-](\d\d?)[/-](\d{4}|\d\d)$/;

/** A date in a cell without a date format: the days since 30 December 1899. */
const SERIAL = /^[45]\d{4}$/;

const FORMS = [
  /^(?<day>\d\d?)\. ?(?<month>\d\d?)\. ?(?<year>\d{4}|\d\d)$/,
  /^(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)$/,
  /^(?<day>\d\d?)(?:\.|er)?[ -]?(?<month>\p{L}+)\.?[ -](?<year>\d{4}|\d\d)$/u,
  /^(?<month>\p{L}+)\.? (?<day>\d\d?), (?<year>\d{4})$/u,
];

/** "12.1." and "12. Jan" count although they lack the year, but not "7.30" or "KW 12". */
const DATE_START =
  /\d\d?[./-] ?\d\d?[./-]|\d{4}[./-]\d\d?[./-]|\d\d?(?:\. ?|er | |-)(?!uhr)\p{L}{3,9}\.?(?:$|[ -]\d)|\d\d?, \d{4}/u;
const DATE_LIKE = new RegExp(`^(?:\\p{L}+[., ]+){0,2}(?:${DATE_START.source})`, 'iu');

/** Whether a cell is meant as a date, even a wrong one. */
export function looksLikeDate(cell = ''): boolean {
  return DATE_LIKE.test(withoutInvisible(cell)) || SERIAL.test(cell);
}

export type DayReader = (cell: string) => number | 'ambiguous' | 'invalid';

/** Reads the dates of one column. 03/04/27 is read only if another of them shows the order. */
export function dayReaderFor(column: string[]): DayReader {
  // "mar" is a Tuesday in French and Italian, and in "Mar 2, 2027" a month.
  const weekday = new RegExp(`^${namesOf('weekday')},? (?!\\d+,)`, 'iu');
  const months = monthNumbers();
  const bare = (cell: string): string =>
    withoutInvisible(cell).replace(weekday, '').replace(TIME_OF_DAY, '');
  const slashed = column.map((cell) => WITH_SLASHES.exec(bare(cell)));
  const [isDayFirst, isMonthFirst] = [1, 2].map((position) =>
    slashed.some((parts) => Number(parts?.[position]) > 12),
  );

  return (cell) => {
    if (SERIAL.test(cell)) return momentOf(Date.UTC(1899, 11, 30 + Number(cell)));
    if (WITH_SLASHES.test(bare(cell)) && isDayFirst === isMonthFirst) return 'ambiguous';
    const text = bare(cell).replace(WITH_SLASHES, isDayFirst ? '$1.$2.$3' : '$2.$1.$3');
    const parts = FORMS.map((form) => form.exec(text)?.groups).find(Boolean);
    const { day = '', month = '', year = '' } = parts ?? {};
    const date = [
      Number(year.padStart(4, '20')),
      (months.get(month.toLowerCase()) ?? Number(month)) - 1,
      Number(day),
    ] as const;
    return isExists(...date) ? momentOf(Date.UTC(...date)) : 'invalid';
  };
}
