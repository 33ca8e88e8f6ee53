import { findWholeWords } from '@/domain/words';

const LIST = ['Löli', 'crétin', 'Scheiße', 'dumme Kuh', 'ass'];

test.each([
  ['Du LÖLI!', ['Löli']],
  ['loeli', ['Löli']],
  ['Ober-Löli', ['Löli']],
  ['Lö\u00adli', ['Löli']],
  ['Espèce d’CRETIN', ['crétin']],
  ['scheisse', ['Scheiße']],
  ['Dumme\n  Kuh', ['dumme Kuh']],
  ['Die dumme Sache mit der Kuh', []],
  ['Lölikon, Jass, assez, crétinerie', []],
])('%j has the listed words %j', (text, found) => {
  expect(findWholeWords(text, LIST)).toEqual(found);
});
