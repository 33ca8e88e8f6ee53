import fc from 'fast-check';
import { personName } from '@/domain/accounts/signIn';
import { matchesSearch, prefixesToFind, sortKey, wordPrefixes } from '@/domain/words';

/** Both halves of a search: the server's query, then the check on the device. */
const finds = (typed, text) =>
  prefixesToFind(typed).some((prefix) => wordPrefixes(text).includes(prefix)) &&
  matchesSearch(text, typed);

const sorted = (names) =>
  names.toSorted((a, b) => (sortKey(...a.split(', ')) < sortKey(...b.split(', ')) ? -1 : 1));

test('a pasted name is stored composed and trimmed, and found in either spelling', () => {
  const stored = personName.parse('  Pru\u0308fling ');
  expect(stored).toBe('Pr\u00fcfling');
  expect(['prüf', 'pru\u0308f', 'pruef', 'pruf'].filter((typed) => !finds(typed, stored))).toEqual(
    [],
  );
});

test.each([
  ["d'ex", "Léa D'Exemple"],
  ['d’ex', "Léa D'Exemple"],
  ['d´ex', 'Léa D’Exemple'],
  ['dex', "Léa D'Exemple"],
  ['exemple', "Léa D'Exemple"],
  ['LEA', "Léa D'Exemple"],
  ['zuerich', 'Zürich'],
  ['zurich', 'Zürich'],
  ['Müller', 'Hans Mueller'],
  ['OELB', 'Ölbaum'],
  ['huber', 'Eva Meier-Huber'],
  [' mei  e ', 'Eva Meier-Huber'],
  ['strauss', 'Strauß'],
  ['dordevic', 'Đorđević'],
  ['ilker yildiz', 'İlker Yıldız'],
  ['gemeindeversammlung', 'Gemeindeversammlung 2027'],
])('%s finds %s', (typed, text) => expect(finds(typed, text)).toBe(true));

test.each([
  ['eier', 'Eva Meier'],
  ['eva huber', 'Eva Meier'],
  ['gemeindeversicherung', 'Gemeindeversammlung'],
  ['.*', 'Eva Meier'],
])('%s does not find %s', (typed, text) => expect(finds(typed, text)).toBe(false));

test('any text with a word in it is found by each of its beginnings', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(20), (rest, length) => {
      const text = `Ä${rest}`;
      return finds([...text].slice(0, length + 1).join(''), text);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  [['Ahorn', 'Äsche', 'Eiche', 'Érable', 'Ölbaum', 'Zeder']],
  [['Meier, Anna', 'Meier, Zoé', 'Meier-Huber, Anna', 'Meierhofer, Anna']],
  [['Dettwiler', "D'Exemple", 'Dobler', 'Vogt', 'von Burg', 'Wyss']],
])('names sort as %j', (names) => expect(sorted(names.toReversed())).toEqual(names));
