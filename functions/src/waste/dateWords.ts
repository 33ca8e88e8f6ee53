import { LANGUAGES } from '@/domain/language';

type Unit = 'month' | 'weekday';

/** For the first day of each month, which between them fall on all seven weekdays. */
function namesByMonth(unit: Unit): string[][] {
  const formats = LANGUAGES.flatMap((language) =>
    ['long', 'short'].map(
      (style) => new Intl.DateTimeFormat(language, { [unit]: style, timeZone: 'UTC' }),
    ),
  );
  return Array.from({ length: 12 }, (_, month) => [
    ...formats.map((format) => format.format(Date.UTC(2027, month)).replace('.', '').toLowerCase()),
    // Excel's own short form of März.
    ...(unit === 'month' && month === 2 ? ['mrz'] : []),
  ]);
}

/** The names of all months or weekdays, long and short, in every language, as a pattern. */
export function namesOf(unit: Unit): string {
  return `(?:${[...new Set(namesByMonth(unit).flat())].join('|')})(?!\\p{L})\\.?`;
}

/** From 1 to 12, by name in small letters and without a dot. */
export function monthNumbers(): Map<string, number> {
  return new Map(namesByMonth('month').flatMap((names, at) => names.map((name) => [name, at + 1])));
}
