import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { marketInput, revisedItem, type MarketCategory, type MarketPost } from './market';
import { formatAmount, parsePrice } from './price';

const fields = { market: marketInput.nullish() };

interface MarketForm {
  /** The price is as typed. */
  market: { price: string; isFree: boolean; category: MarketCategory };
}

export const marketDefinition: PostDefinition<MarketPost, typeof fields, MarketForm> = {
  section: 'market',
  fields,
  blankForm: () => ({ market: { price: '', isFree: false, category: 'other' } }),
  formOf: ({ market: { priceRappen, isFree, category } }) => ({
    market: { price: priceRappen === null ? '' : formatAmount(priceRappen), isFree, category },
  }),
  inputOf: ({ market: { price, isFree, category } }) => ({
    market: { priceRappen: isFree ? null : parsePrice(price), isFree, category },
  }),
  revise(input, before) {
    refuseUnless(input.market, 'invalidInput', 'market');
    return { market: revisedItem(input.market, before?.market) };
  },
  texts: () => [],
  exported: ({ market: { priceRappen, isFree, category, state } }) => ({
    market: { priceRappen, isFree, category, state },
  }),
  isSettled: ({ market }) => market.state === 'sold',
};
