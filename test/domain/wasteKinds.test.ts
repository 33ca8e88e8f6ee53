import { kindsAmong } from '@/functions/src/waste/kinds';

const kindsOf = kindsAmong(['Kehricht', 'Karton am 5.1.2027', 'KEHRICHT']);

test.each([
  'Kehricht am 12.01.2027',
  'Kehricht, Di. 12.1.',
  '12.01.27: Kehricht',
  'Kehricht (Dienstag, 12. Januar 2027)',
  'Kehricht – 2027-01-12',
  'Kehricht vom 5. bis 9. April',
  'Kehricht vom 5.4. bis 9.4.2027',
  'Kehricht le mardi 1er février',
  'Kehricht il 12/01/2027',
  'Kehricht KW 2',
  'kehricht',
])('%s is Kehricht', (title) => expect(kindsOf(title)).toEqual(['Kehricht']));

test.each([
  'Kehricht, Karton',
  'Kehricht + karton',
  'Kehricht/Karton',
  'Kehricht und Karton am 9.3.',
])('%s is two kinds', (title) => expect(kindsOf(title)).toEqual(['Kehricht', 'Karton']));

test('a kind that is only ever collected along with another is one of its own', () => {
  expect(kindsOf('Kehricht & Sperrgut')).toEqual(['Kehricht', 'Sperrgut']);
});

test.each([
  'Gelbe/r Sack/Tonne',
  'Restmüll 2-wöchentlich',
  'Grün- und Gartenabfälle',
  'Alu und Weissblech',
  'Kehricht, ab 7.30 Uhr',
  'Kehricht, Zone Nord',
  'Sammlung (Papier, Karton)',
  'Tour 2 Marktgasse',
])('%s is one kind', (title) => expect(kindsOf(title)).toEqual([title]));
