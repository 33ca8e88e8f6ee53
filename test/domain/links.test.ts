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

test('only web addresses are links', () => {
  expect(linksIn('www.example.org, anna@example.org, Ende.Es ftp://example.org')).toEqual([
    'https://www.example.org',
  ]);
});
