/** Runs in both engines. Each probe gives its answers by name, for the test to compare. */
import { createInstance } from 'i18next';
import { catalogueOf } from '@/domain/i18n/catalogue';
import { ageText, momentText, timesText } from '@/domain/i18n/dates';
import * as texts from '@/domain/i18n/texts';
import { initI18n } from '@/domain/i18n/translator';
import { LANGUAGES } from '@/domain/language';
import { blankPostForm, postInputOf } from '@/domain/posts/form';
import { POST_TYPES } from '@/domain/posts/post';
import { repeatedDay, RHYTHMS } from '@/domain/series/rhythm';
import { weeksOf, wholeDay, wholeMonth } from '@/domain/time/days';
import { movedToDay } from '@/domain/time/wallClock';

const TEXTS = [
  '',
  ' Zürich\r\n\tZu\u0308rich ',
  "D'Exemple-Œuvre, Straße, İzmir, ΟΔΟΣ",
  'Jean‑Luc d’Aubigné',
  'ab\uDE00c',
  'ab\uD83Dc',
  '\uDE00\uDE00\uD83D\uD83D',
  '\uD83D\u0000\uDE00',
  'Fest 😀👩‍👩‍👧🇨🇭 𠮷田',
  '\u202Eevil\u2066\uFEFF\u00AD\u200B\u00A0\u2028\uFFFF',
  '«www.thal.ch/märt» (https://example.org/a_(b)?c=1).',
  "1'250.50",
  'Fr. 12.–',
  '+41 (0)79 000 10 01',
  'CH-4710',
  '2.10.0',
  'Le Noirmont, lundi 1 août',
  '__proto__',
  'BEGIN:VCALENDAR\r\nSUMMARY:Ja\r\n ss\r\nEND:VCALENDAR',
];

const MOMENTS = [
  '2027-01-31T22:59:59.999Z',
  '2027-03-28T00:30Z',
  '2027-03-28T01:30Z',
  '2027-08-01T10:00Z',
  '2027-10-31T00:30Z',
  '2027-10-31T01:30Z',
  '2027-12-31T23:00Z',
  '2028-02-29T12:00Z',
].map(Date.parse);

const USER = { defaultVisibility: 'region', groups: {}, homeMunicipalityId: 'balsthal' };

function samplesFor(parameter: string) {
  if (/^\w+: string$/.test(parameter)) return TEXTS;
  if (/^(moment|now|first|last|from|since|until): number$/.test(parameter)) return MOMENTS;
  return parameter === 'maxLength: number' ? [3, 6] : null;
}

function answersOf(calls: [name: string, call: () => unknown][]) {
  const answerOf = (call) => {
    try {
      return call();
    } catch (error) {
      // The engines word their own errors differently.
      return { thrown: error.code ?? error.name };
    }
  };
  return Object.fromEntries(calls.map(([name, call]) => [name, answerOf(call)]));
}

const escaped = (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** In ASCII, so that half an emoji survives being printed. */
export const asJson = (value) => JSON.stringify(value).replace(/[^ -~]/g, escaped);

const withEach = (samples, name, call) =>
  samples.map((sample) => [`${name} ${asJson(sample)}`, () => call(sample)]);

function callsOf({ name, value, parameters }) {
  const samples = parameters?.map(samplesFor);
  if (!samples?.every(Boolean)) return [];
  const lists = TEXTS.map((_, at) => samples.map((one, nth) => one[(at * (nth + 1)) % one.length]));
  return withEach(lists, name, (list) => {
    const result = value(...list);
    return result?.safeParse ? TEXTS.map((text) => parsed(result, text)) : result;
  });
}

function parsed(schema, input) {
  const { data, error } = schema.safeParse(input);
  return error?.issues.map(({ path, code }) => `${path}: ${code}`) ?? data;
}

const posts = POST_TYPES.flatMap((type) =>
  TEXTS.slice(3, 6).map((title) => {
    const blank = blankPostForm(USER, type, MOMENTS[0]);
    return postInputOf('id', { ...blank, title, event: { ...blank.event, hasDate: true } });
  }),
);

function parsingsOf({ name, value }) {
  const schema = value?.input ?? value;
  if (!schema?.safeParse) return [];
  if (!schema.shape) return withEach(TEXTS, name, (text) => parsed(schema, text));
  const filled = (text) => Object.fromEntries(Object.keys(schema.shape).map((key) => [key, text]));
  return withEach([...TEXTS.map(filled), ...posts], name, (input) => parsed(schema, input));
}

function keysOf(node, key = '') {
  if (typeof node === 'string') return [[key.slice(1), node]];
  return Object.entries(node).flatMap(([name, child]) => keysOf(child, `${key}.${name}`));
}

function wordsIn(language) {
  const translation = catalogueOf(texts, language);
  const i18n = createInstance();
  initI18n(i18n, { lng: language, resources: { [language]: { translation } } });
  // On a phone, the system formats numbers.
  i18n.services.formatter.add('number', String);
  const translator = { language, t: i18n.t };
  const translated = ([key, text]) => {
    const names = (text.match(/{{\w+/g) ?? []).map((name) => [name.slice(2), 'Le Zoë $& 😀']);
    const counts = text.includes('{{count') || key.includes('_') ? [0, 1, 2, 21] : [1];
    const withCount = (count) =>
      i18n.t(key.replace(/_(one|many|other)$/, ''), { ...Object.fromEntries(names), count });
    return [`${language} ${key}`, () => counts.map(withCount)];
  };
  return [
    ...keysOf(translation).map(translated),
    ...withEach(MOMENTS, `${language} dates`, (moment) => [
      Object.keys(texts.dates.patterns).map((style) => momentText(translator, moment, style)),
      ageText(translator, MOMENTS[1], moment),
      timesText(translator, wholeDay(moment), MOMENTS[0], 'longDay'),
    ]),
  ];
}

/** `exported` is all that `domain/` exports, and `patterns` the app's Unicode expressions. */
export function probe(exported, patterns: Record<string, RegExp>) {
  const matchesOf = ([name, pattern]) => withEach(TEXTS, name, (text) => text.match(pattern));
  const calendarAt = (moment) => [
    weeksOf(wholeMonth(moment)),
    RHYTHMS.map((rhythm) => repeatedDay(moment, rhythm, 1)),
    movedToDay({ startsAt: MOMENTS[4], endsAt: MOMENTS[5] }, moment),
  ];
  return {
    functions: answersOf(exported.flatMap(callsOf)),
    schemas: answersOf(exported.flatMap(parsingsOf)),
    patterns: answersOf(Object.entries(patterns).flatMap(matchesOf)),
    calendars: answersOf(withEach(MOMENTS, 'at', calendarAt)),
    texts: answersOf(LANGUAGES.flatMap(wordsIn)),
  };
}
