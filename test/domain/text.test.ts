import fc from 'fast-check';

import { line } from '@/domain/fields';
import { excerpt, lengthOf, tidy, tidyLine } from '@/domain/text';

test('stored text keeps paragraphs and emoji, and loses what cannot be printed', () => {
  expect(tidy(' a\r\nb\u0000\u202E 👩‍🌾 \ud83d')).toBe('a\nb 👩‍🌾');
});

test('an excerpt ends between words', () => {
  expect(excerpt('The fountain\nis running', 14)).toBe('The fountain…');
  expect(excerpt('Town clerk. Ask me', 14)).toBe('Town clerk…');
  expect(excerpt('Short', 14)).toBe('Short');
});

test('the counter and the schema agree on any text', () => {
  const agree = (text) => line(8).safeParse(text).success === lengthOf(tidyLine(text)) <= 8;
  const check = fc.check(fc.property(fc.string({ unit: 'binary' }), agree), { seed: 1 });
  expect(check.counterexample).toBeNull();
});
