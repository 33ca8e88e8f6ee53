import { readDirectory } from '@/admin/directory/readDirectory';
import { selectByCanton, selectByNumbers } from '@/admin/directory/select';

const HEADER = 'Ortschaftsname;PLZ4;Gemeindename;BFS-Nr;Kantonskürzel;Sprache';
const ROWS = [
  'Oberdorf;4717;Lindenbühl;2422;SO;de',
  'Unterdorf;4710;Lindenbühl;2422;SO;de',
  'Weiler;4710;Lindenbühl;2422;SO;de',
  'Oberdorf;4717;Ahornau (SO);2421;SO;de',
  "Le Hameau;2747;L'Érable;701;BE;fr",
];
const PLAIN = [HEADER, ...ROWS].join('\n');
const MUNICIPALITIES = [
  { id: '701', name: "L'Érable", canton: 'BE', postalCodes: ['2747'] },
  { id: '2421', name: 'Ahornau (SO)', canton: 'SO', postalCodes: ['4717'] },
  { id: '2422', name: 'Lindenbühl', canton: 'SO', postalCodes: ['4710', '4717'] },
];

const read = (text) => readDirectory(Buffer.from(text));
const withCells = (change) =>
  [HEADER, ...ROWS].map((line) => change(line.split(';')).join(';')).join('\n');

describe('reading the postal code directory', () => {
  test.each([
    ['as published', `\uFEFF${PLAIN.replaceAll('\n', '\r\n')}\r\n`],
    ['in an older edition', withCells((cells) => cells.slice(0, 5)).replace('PLZ4', 'PLZ')],
    ['with commas', PLAIN.replaceAll(';', ',')],
    ['with tabs', PLAIN.replaceAll(';', '\t')],
    [
      'with tabs and an empty first column',
      withCells((cells) => ['', ...cells]).replaceAll(';', '\t'),
    ],
    ['with old Mac line ends', PLAIN.replaceAll('\n', '\r')],
    ['under title rows', `sep=;\nPLZ;the "official list\n;;;\n${PLAIN}`],
    ['with empty rows', PLAIN.replaceAll('\n', '\n\n;;;;;\n')],
    ['with the header repeated', `${PLAIN}\n${PLAIN}`],
    ['quoted and padded', withCells((cells) => cells.map((cell) => ` " ${cell}" `))],
    ['in another column order', withCells((cells) => cells.reverse())],
    ['with empty columns around it', withCells((cells) => ['', ...cells, ''])],
    ['in another letter case', PLAIN.replace(HEADER, HEADER.toUpperCase()).replace(';SO', ';so')],
    ['with decomposed accents', PLAIN.normalize('NFD')],
  ])('gives the same municipalities %s', (_, text) => {
    expect(read(text)).toEqual(MUNICIPALITIES);
  });

  test.each(['$1$2.0', '$1$2,00', "$1'$2", '$1’$2.00', '$1\u00A0$2', '$1.$2', '$1,$2', '0$1$2'])(
    'reads numbers written as %s',
    (form) => {
      expect(read(PLAIN.replace(/(\d)(\d{3})/g, form))).toEqual(MUNICIPALITIES);
    },
  );

  test('leaves out Liechtenstein and communal land', () => {
    const others = 'Tal;9490;Fürstenau;7001;;de\nWald;1793;Staatswald;2391;FR;de';
    expect(read(`${PLAIN}\n${others}`)).toEqual(MUNICIPALITIES);
  });

  test.each([
    ['The file is empty', ' \n'],
    ["not swisstopo's postal code directory", 'Name;PLZ\nAnna;4710'],
    ['lists no Swiss municipality', HEADER],
    ['Line 2: The column BFS-Nr is missing', `Title\n${PLAIN.replace('BFS-Nr', 'Nummer')}`],
    ['Line 1: The column PLZ4 or PLZ appears twice', PLAIN.replace('Sprache', 'PLZ')],
    ['Line 3: "471" is not a postal code', PLAIN.replace('4710', '471')],
    ['Line 3: "4710.5" is not a postal code', PLAIN.replace('4710', '4710.5')],
    ['Line 5: "" is not a municipality number', PLAIN.replace('2421', '')],
    ['Line 2: "Lindenb?hl" is not the name', PLAIN.replaceAll('bühl', 'b?hl')],
    ['Line 11: "XY" is not a canton', PLAIN.replace('BE', 'XY').replaceAll('\n', '\n\n')],
    ['Line 5: Number 2422 is "Ahornau (SO)" in SO here', PLAIN.replace('2421', '2422')],
    ['Line 7: Expected 6 columns, found 4', `${PLAIN}\nTal;4712;Eichtal;24`],
    ['Line 4: Expected 6 columns, found 7', PLAIN.replace('Weiler', 'Wei;ler')],
    ['Line 4: A quotation mark', PLAIN.replace('Weiler', '"Weiler')],
  ])('says: %s', (message, text) => {
    expect(() => read(text)).toThrow(message);
  });

  test('names the line whose bytes are not UTF-8', () => {
    const row = Buffer.from('\nTal;4712;Mühltal;2426;SO;de', 'latin1');
    expect(() => readDirectory(Buffer.concat([Buffer.from(PLAIN), row]))).toThrow(
      'Line 7: This is not UTF-8',
    );
  });
});

describe('selecting from the directory', () => {
  test('takes a canton in any letter case', () => {
    expect(selectByCanton(MUNICIPALITIES, 'so')).toEqual(MUNICIPALITIES.slice(1));
  });

  test('takes each number once', () => {
    const selected = selectByNumbers(MUNICIPALITIES, ['2421', ' 0701', '2421', '']);
    expect(selected).toEqual(MUNICIPALITIES.slice(0, 2));
  });

  test('names what it cannot find', () => {
    expect(() => selectByCanton(MUNICIPALITIES, 'Uri')).toThrow('"Uri" is not a canton');
    expect(() => selectByCanton(MUNICIPALITIES, 'UR')).toThrow('no municipality in canton UR');
    expect(() => selectByNumbers(MUNICIPALITIES, ['701', '9', 'x'])).toThrow('(BFS-Nr) 9, x.');
    expect(() => selectByNumbers(MUNICIPALITIES, [])).toThrow('at least one');
  });
});
