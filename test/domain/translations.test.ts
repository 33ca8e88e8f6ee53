import * as texts from '@/domain/i18n/texts';
import { LANGUAGES } from '@/domain/language';
import { i18n, startTranslations } from '@/lib/i18n';
import { bundledTexts } from '@/lib/i18n/bundled';
import { formatMoment } from '@/lib/i18n/dates';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'fr' }] }));

const leavesOf = (node, key) =>
  typeof node.en === 'string'
    ? [{ key, ...node }]
    : Object.entries(node).flatMap(([name, child]) => leavesOf(child, `${key}.${name}`));

const keysWhere = (isWrong) =>
  leavesOf(texts, 'texts')
    .filter(isWrong)
    .map(({ key }) => key);
const placeholdersOf = (text) => [...new Set(text.match(/{{\w+(, number)?/g))].sort().join();

test.each(LANGUAGES)('%s has every text, with the placeholders of the English one', (language) => {
  expect(keysWhere((text) => !text[language])).toEqual([]);
  expect(keysWhere((text) => placeholdersOf(text[language]) !== placeholdersOf(text.en))).toEqual(
    [],
  );
});

describe('French', () => {
  beforeAll(() => startTranslations(bundledTexts));

  test.each([
    ['Delémont', 'Qui habite à Delémont'],
    ['Le Noirmont', 'Qui habite au Noirmont'],
    ['Les Breuleux', 'Qui habite aux Breuleux'],
    ['La Baroche', 'Qui habite à La Baroche'],
    ['Leysin', 'Qui habite à Leysin'],
  ])('places someone in %s', (municipality, expected) => {
    expect(i18n.t('people.neighboursHint', { municipality })).toBe(expected);
  });

  test('counts only the first day of a month as an ordinal', () => {
    const days = [1, 21].map((day) => formatMoment(Date.UTC(2027, 7, day, 12), 'longDay'));
    expect(days).toEqual(['dimanche 1er août', 'samedi 21 août']);
  });
});

test('German is spelled the Swiss way', () => {
  expect(keysWhere((text) => text.de.includes('ß'))).toEqual([]);
});
