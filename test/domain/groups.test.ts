import { websiteUrl } from '@/domain/groups/websiteUrl';

test.each([
  ['', ''],
  [' www.example.ch ', 'https://www.example.ch'],
  ['example.ch:8080/verein', 'https://example.ch:8080/verein'],
  ['http://example.ch/?a=1#b', 'http://example.ch/?a=1#b'],
  ['HTTPS://mümliswil.example/@chor', 'HTTPS://mümliswil.example/@chor'],
])('the website %j is stored as %j', (typed, stored) => {
  expect(websiteUrl.parse(typed)).toBe(stored);
});

test.each([
  'javascript:alert(1)',
  'JavaScript://example.ch/%0Aalert(1)',
  'data:text/html,hello',
  'ftp://example.ch',
  'tilia://post/1',
  'info@example.ch',
  'https://bank.example@other.example',
  'https://example.ch:port',
  'our club',
  'https://',
])('%j is no website', (typed) => {
  expect(websiteUrl.safeParse(typed).error.issues[0].message).toBe('websiteInvalid');
});
