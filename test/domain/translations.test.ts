import { LANGUAGES } from '@/domain/language';
import * as texts from '@/lib/i18n/texts';

const leavesOf = (node, key) =>
  typeof node.en === 'string'
    ? [{ key, ...node }]
    : Object.entries(node).flatMap(([name, child]) => leavesOf(child, `${key}.${name}`));

const keysWhere = (isWrong) =>
  leavesOf(texts, 'texts')
    .filter(isWrong)
    .map(({ key }) => key);
const placeholdersOf = (text) => [...new Set(text.match(/{{.*?}}/g))].sort().join();

test.each(LANGUAGES)('%s has every text, with the placeholders of the English one', (language) => {
  expect(keysWhere((text) => !text[language])).toEqual([]);
  expect(keysWhere((text) => placeholdersOf(text[language]) !== placeholdersOf(text.en))).toEqual(
    [],
  );
});

test('German is spelled the Swiss way', () => {
  expect(keysWhere((text) => text.de.includes('ß'))).toEqual([]);
});
