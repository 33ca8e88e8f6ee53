import { refuseUnless } from '../refusal';
import { withoutInvisible } from '../text';

const RAPPEN_A_FRANC = 100;

export const MAX_PRICE_RAPPEN = 100_000 * RAPPEN_A_FRANC;
export const MAX_UNIT_LENGTH = 20;

const FIELD = 'market.price';
const CURRENCY = '(?:chf|franken|francs?|franchi|s?frs?)\\.?';
const CURRENCY_AT_AN_END = new RegExp(`^${CURRENCY}|${CURRENCY}$`, 'i');

/** 1,250 may be over a thousand francs, or one and a quarter. */
const AMBIGUOUS = /^\d{1,3}[.,]\d{3}$/;

/** Francs, perhaps in groups of three; then rappen. A dash stands for none, as in 20.– and –.50. */
const AMOUNT = /^(\d+|\d{1,3}([' .,])\d{3}(?:\2\d{3})*|-?(?=[.,]\d))(?:[.,](\d{1,2})|[.,]? ?-*)$/;

/** A price as the Swiss type it, in rappen. Null when none was typed. */
export function parsePrice(typed: string): number | null {
  const visible = withoutInvisible(typed);
  if (visible === '') return null;
  const amount = visible
    .replace(CURRENCY_AT_AN_END, '')
    .trim()
    .replace(/[’‘`´]/g, "'")
    .replace(/[–—−]/g, '-')
    .replace(/\s+/g, ' ');
  refuseUnless(!AMBIGUOUS.test(amount), 'priceAmbiguous', FIELD);
  const parts = AMOUNT.exec(amount);
  refuseUnless(parts, 'priceInvalid', FIELD);

  const [, francs = '', , rappen = ''] = parts;
  const price = Number(francs.replace(/\D/g, '')) * RAPPEN_A_FRANC + Number(rappen.padEnd(2, '0'));
  refuseUnless(price <= MAX_PRICE_RAPPEN, 'priceTooHigh', FIELD);
  return price;
}

/** A unit has a letter, so that 10/20 is refused as a price. */
const PER_UNIT = /^([^/]*\d[^/]*?)(?:\/|\s(?:pro|per|je|par|le|la|al|il)\s)(.*\p{L}.*)$/iu;

/** "2.50/kg", "6.– pro 500 g" or a plain price. */
export function parsePriceTag(typed: string): { priceRappen: number | null; unit?: string } {
  const [, amount = typed, after] = PER_UNIT.exec(withoutInvisible(typed)) ?? [];
  const unit = after?.trim();
  refuseUnless(!unit || unit.length <= MAX_UNIT_LENGTH, 'tooLong', FIELD);
  return { priceRappen: parsePrice(amount), ...(unit && { unit }) };
}

export function withUnit(price: string, unit: string | null | undefined): string {
  return unit ? `${price} / ${unit}` : price;
}

/** 1’250.50 or 20.–, as price tags have it in every part of the country. */
export function formatAmount(priceRappen: number): string {
  const francs = String(Math.floor(priceRappen / RAPPEN_A_FRANC)).replace(/\B(?=\d{3}$)/, '’');
  const rappen = priceRappen % RAPPEN_A_FRANC;
  return `${francs}.${rappen === 0 ? '–' : String(rappen).padStart(2, '0')}`;
}
