import fc from 'fast-check';

import { formatAmount, MAX_PRICE_RAPPEN, parsePrice, parsePriceTag } from '@/domain/market/price';

test.each([
  ['7,5', 750],
  ['19.90', 1990],
  ["1'250.50", 125050],
  ['1’250.50', 125050],
  ['20.–', 2000],
  ['Fr. 20.-', 2000],
  ['CHF 1 250', 125000],
  ['1.250,50', 125050],
  ['1,250.50', 125050],
  ['15 frs', 1500],
  ['-.50', 50],
  ['20.--', 2000],
  ['0', 0],
  ['100000', 10000000],
  [' ', null],
])('%j is %j rappen', (typed, rappen) => {
  expect(parsePrice(typed)).toBe(rappen);
});

test.each([
  ['1,250', 'priceAmbiguous'],
  ['Fr. 1.250', 'priceAmbiguous'],
  ['100000.01', 'priceTooHigh'],
  ['-5', 'priceInvalid'],
  ['10-20', 'priceInvalid'],
  ['12 50', 'priceInvalid'],
  ['20 €', 'priceInvalid'],
  ['1e3', 'priceInvalid'],
  ['Fr.', 'priceInvalid'],
])('%j is refused as %s', (typed, code) => {
  expect(() => parsePrice(typed)).toThrow(code);
});

test('a price that is shown and saved again stays the same', () => {
  const stays = (rappen) => void expect(parsePrice(formatAmount(rappen))).toBe(rappen);
  fc.assert(fc.property(fc.nat(MAX_PRICE_RAPPEN), stays), { seed: 3 });
});

test.each([
  ['2.50/kg', 250, 'kg'],
  ['Fr. 6.– / 500 g', 600, '500 g'],
  ['-.70 pro Stück', 70, 'Stück'],
  ['4 fr. le kilo', 400, 'kilo'],
  ['12', 1200, undefined],
])('%j is %d rappen for the unit %j', (typed, priceRappen, unit) => {
  expect(parsePriceTag(typed)).toEqual({ priceRappen, unit });
});

test.each(['10/20', '/kg', '2.50/'])('%j is no price with a unit', (typed) => {
  expect(() => parsePriceTag(typed)).toThrow('priceInvalid');
});
