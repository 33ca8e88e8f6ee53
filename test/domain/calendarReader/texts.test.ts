import { contentLines } from '@/domain/calendarImport/contentLines';
import { calendar, event, read, readSaved, rehearsals } from './fixtures';

const descriptionOf = (text) => read(rehearsals(`DESCRIPTION:${text}`))[0].description;

test('HTML becomes text that keeps a link’s address', () => {
  expect(readSaved('html-description').dates).toMatchObject([
    { description: 'Kaffee & Kuchen\nAnmelden (https://example.org/jass)' },
  ]);
});

test.each([
  ['<b>Achtung</b>\\nzweite Zeile', 'Achtung\nzweite Zeile'],
  ['<h1>Menü</h1><ul><li>Suppe</li><li>Brot</li></ul>', 'Menü\n\n• Suppe\n• Brot'],
  ['<html><style>p { color: red }</style><p>Text<img src="x.png"></p></html>', 'Text'],
  ['<a href="https://example.org">https://example.org</a>', 'https://example.org'],
  ['Gr&uuml;sse von Anna <anna@example.org>', 'Grüsse von Anna <anna@example.org>'],
  ['Erste Zeile\r\nAnmeldung: bis Freitag', 'Erste Zeile\nAnmeldung: bis Freitag'],
])('the description %j is read as %j', (written, text) => {
  expect(descriptionOf(written)).toBe(text);
});

test.each([
  'Kinder <12 gratis,  Gäste >65 auch',
  'An <a@example.org> mit <Name>',
  'Q&A; danach Apéro',
])('%j is no HTML', (text) => expect(descriptionOf(text)).toBe(text));

test('HTML that is nested without end does not stop the file', () => {
  expect(descriptionOf(`Text${'<div>'.repeat(20_000)}`)).toMatch(/^Text/);
});

test('a title and a place lose their HTML too', () => {
  const entry = event('DTSTART:20270501', 'SUMMARY:Spiel &amp; Spass', 'LOCATION:R&#246;ssli');
  expect(read(entry)).toMatchObject([{ title: 'Spiel & Spass', place: 'Rössli' }]);
});

test('iCloud’s broken address leaves the place whole', () => {
  expect(readSaved('icloud-address').dates[0].place).toBe('Musterweg 1\n4710 Balsthal');
});

test('what the app sends names nobody who was invited, and reads like the file', () => {
  const lines = contentLines(calendar(rehearsals('ATTENDEE:mailto:anna@example.org')));
  expect(lines.join()).not.toContain('anna');
  expect(contentLines(lines.join('\n'))).toEqual(lines);
});
