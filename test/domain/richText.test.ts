import { plainText } from '@/domain/plainText';
import { parseRichText } from '@/domain/richText';

const plain = (text) => ({ text, isBold: false });
const bold = (text) => ({ text, isBold: true });

test('a notice has paragraphs, lists and bold words', () => {
  const notice = 'Guten Tag\n**Traktanden:**\n1. Budget\n2) Varia\n\n \n- Ausweis\n•\tStift';
  expect(parseRichText(notice)).toEqual([
    { kind: 'paragraph', spans: [plain('Guten Tag\n'), bold('Traktanden:')] },
    {
      kind: 'numbers',
      items: [
        { number: 1, spans: [plain('Budget')] },
        { number: 2, spans: [plain('Varia')] },
      ],
    },
    { kind: 'bullets', items: [{ spans: [plain('Ausweis')] }, { spans: [plain('Stift')] }] },
  ]);
  expect(plainText(notice)).toBe('Guten Tag\nTraktanden:\n1. Budget\n2) Varia\n• Ausweis\n• Stift');
});

test('dates in a list keep their numbers', () => {
  const [{ items }] = parseRichText('12. Januar\n9. Februar');
  expect(items.map(({ number }) => number)).toEqual([12, 9]);
});

test.each([
  '1. August im Dorf',
  '-5 Grad',
  '2 ** 3 ** 4',
  '**offen',
  '**eine\nZeile**',
  'Hotel ****',
  'Helfer*innen und Leiter*innen',
  '<b>fett</b>',
])('%j stays as it was typed', (text) => {
  expect(parseRichText(text)).toEqual([{ kind: 'paragraph', spans: [plain(text)] }]);
});

test('bold text may hold a star or a link', () => {
  expect(parseRichText('**Helfer*innen: 062 555 01 02**')[0].spans).toEqual([
    bold('Helfer*innen: '),
    { ...bold('062 555 01 02'), href: 'tel:+41625550102' },
  ]);
});
