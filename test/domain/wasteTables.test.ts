import { readTable } from '@/functions/src/waste/readTable';

const RANGE = { from: Date.parse('2026-01-01'), to: Date.parse('2029-01-01') };
const datesIn = (text) =>
  readTable(text, RANGE).dates.map(({ startsAt, title }) => [startsAt, title]);

test.each([
  ['copied cells', '12.1.27\tPapier\r\n23.3.27\tGrüngut\r\n'],
  [
    'a title and empty rows',
    '\uFEFFAbfall 2027;\nStand 1.12.2026;\n;\nDatum;Art\n12.01.2027;Papier\n;\n23.03.2027;Grüngut',
  ],
  ['the kind first', 'Art,Datum\nPapier,2027-01-12\n"Grüngut",2027-03-23 00:00:00'],
  ['weekdays and weeks', 'KW;Tag;Datum;Was\n2;Di;12.1.27;Papier\n12;Dienstag;23.3.27;Grüngut'],
  ['long dates', 'Dienstag, 12. Januar 2027\tPapier\nmardi 23 mars 2027\tGrüngut'],
  ['short months', '12-Jan-27;Papier\n23. Mrz 27;Grüngut'],
  [
    'months between the rows',
    'Datum;Art\nJanuar;\n12.1.27;Papier\nMärz;\nDatum;Art\n23.3.27;Grüngut',
  ],
  ['one zone throughout', 'Zone;Datum;Abfallart\nDorf;12.1.27;Papier\nDorf;23.3.27;Grüngut'],
  ['slashes whose order shows', '1/12/27,Papier\n3/23/27,Grüngut'],
  ['cells without a date format', '46399\tPapier\n46469\tGrüngut'],
  ['typed lines', '12.1.27 Papier\nDi 23.3.27: Grüngut'],
])('a table with %s is read', (_, text) => {
  expect(datesIn(text)).toEqual([
    [Date.parse('2027-01-12T00:00+01:00'), 'Papier'],
    [Date.parse('2027-03-23T00:00+01:00'), 'Grüngut'],
  ]);
});

test.each([
  ['Papier;Karton', 'tableEmpty', {}],
  ['12.1.27;Papier\n\n31.2.27;Karton', 'tableDateInvalid', { line: 3, value: '31.2.27 Karton' }],
  ['12.1.;Papier', 'tableDateInvalid', { line: 1 }],
  ['12. Jan;Papier', 'tableDateInvalid', { line: 1 }],
  ['12.1.72;Papier', 'tableDateInvalid', { line: 1 }],
  ['12.1.27;Papier\n;Karton', 'tableDateInvalid', { line: 2 }],
  ['03/04/2027;Papier', 'tableDateAmbiguous', { line: 1 }],
  ['12.1.27;Papier\n19.1.27;', 'tableKindMissing', { line: 2 }],
  ['2027-01-12,', 'tableKindMissing', { line: 1 }],
  ['Datum;Art;Zone\n12.1.27;Papier;Nord\n13.1.27;Papier;Süd', 'tableColumnsUnclear', {}],
  ['Datum;Art;Hinweis\n12.1.27;Papier;\n19.1.27;Papier;fällt aus', 'tableColumnsUnclear', {}],
  ['Papier;Karton\n12.1.27;19.1.27', 'tableColumnsUnclear', {}],
  ['Datum;Papier;Karton\n12.1.27;x;\n19.1.27;;x', 'tableColumnsUnclear', {}],
  ['12.1.27;"Papier\n19.1.27;Karton', 'tableBroken', {}],
])('%j is refused as %s', (text, code, details) => {
  expect(() => datesIn(text)).toThrow(
    expect.objectContaining({ code, details: expect.objectContaining(details) }),
  );
});

test('a remark below the table is named in the preview', () => {
  expect(readTable('12.1.27;Papier\nOhne Gewähr;', RANGE).unreadable).toEqual(['Ohne Gewähr']);
});
