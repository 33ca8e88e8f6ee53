import { splitAtLinks } from '@/domain/links';

const FEST = 'https://example.org/fest';
const linksIn = (text) => splitAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  '«_»',
  '„_“.',
  '‹_›',
  '‚_‘',
  '“_”',
  '‘_’',
  '»_«',
  '"_"',
  '(_).',
  '_…',
  '_\u200B',
  '🎉 «_»-Seite',
])('in %s the link ends with its address, and no text is lost', (pattern) => {
  const text = pattern.replace('_', FEST);
  const parts = splitAtLinks(text);
  expect(parts.filter(({ href }) => href)).toEqual([{ text: FEST, href: FEST }]);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});

test.each(['https://example.org/L’Abbaye', 'https://example.org/Thal_(Bezirk)?a=ü#b'])(
  '%s stays whole',
  (address) => expect(linksIn(`Siehe «${address}»`)).toEqual([address]),
);

test('of addresses, only those of the web and of e-mail are links', () => {
  expect(linksIn('www.example.org, anna@example.org, Ende.Es ftp://example.org')).toEqual([
    'https://www.example.org',
    'mailto:anna@example.org',
  ]);
});

test.each([
  ['062 555 01 02', '+41625550102'],
  ['062\u00A0555\u00A001\u00A002', '+41625550102'],
  ['062 / 555 01 02', '+41625550102'],
  ['062.555.01.02', '+41625550102'],
  ['0625550102', '+41625550102'],
  ['+41 (0)62 555 01 02', '+41625550102'],
  ['0041 62 555 01 02', '+41625550102'],
  ['0800 555 010', '+41800555010'],
  ['0848 55 50 10', '+41848555010'],
  ['+49 (0)7621 555010', '+497621555010'],
])('%s can be called', (number, dialled) => {
  expect(splitAtLinks(`Tel. ${number}, 8 bis 12 Uhr`)).toEqual([
    { text: 'Tel. ' },
    { text: number, href: `tel:${dialled}` },
    { text: ', 8 bis 12 Uhr' },
  ]);
});

test.each([
  'CH93 0076 2011 6238 5295 7',
  '03.02.2027 10 Uhr',
  '08.00-12.00',
  '+1 250 000 Franken',
  'Parzelle 10625550102',
  'anna?bcc=x@example.org',
  'javascript:alert(1)',
])('%s is no link', (text) => expect(linksIn(text)).toEqual([]));
