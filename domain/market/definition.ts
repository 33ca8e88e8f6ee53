import type { MarketCategory } from '../marketCategories';
import { mapVersions } from '../merge';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { marketInput, revisedItem, type MarketInput, type MarketPost } from './market';
import { formatAmount, parsePrice } from './price';
import { priceWords, stateWords } from './wording';

const fields = { market: marketInput.nullish() };

interface MarketForm {
  /** The price is as typed. */
  market: { price: string; isFree: boolean; category: MarketCategory };
}

export const marketDefinition: PostDefinition<MarketPost, typeof fields, MarketForm> = {
  section: 'market',
  fields,
  savedInput: ({ market: { priceRappen, isFree, category } }) => ({
    market: { priceRappen, isFree, category },
  }),
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(mapVersions(versions, itemIn));
    return {
      market: {
        ...field('price', ({ priceRappen = null, isFree }) => ({ priceRappen, isFree })),
        category: field('category', ({ category }) => category),
      },
    };
  },
  blankForm: () => ({ market: { price: '', isFree: false, category: 'other' } }),
  formOf(input) {
    const { priceRappen = null, isFree, category } = itemIn(input);
    const price = priceRappen === null ? '' : formatAmount(priceRappen);
    return { market: { price, isFree, category } };
  },
  inputOf: ({ market: { price, isFree, category } }) => ({
    market: { priceRappen: isFree ? null : parsePrice(price), isFree, category },
  }),
  revise: (input, before) => ({ market: revisedItem(itemIn(input), before?.market) }),
  texts: () => [],
  exported: ({ market: { priceRappen, isFree, category, state } }) => ({
    market: { priceRappen, isFree, category, state },
  }),
  publicDetails: (post, translator) => ({
    labels: [
      post.type === 'marketSeek' && translator.t('market.seek.name'),
      post.market.state !== 'available' && stateWords(translator, post),
    ],
    facts: [priceWords(translator, post.market)],
  }),
  isSettled: ({ market }) => market.state === 'sold',
};

export function itemIn({ market }: { market?: MarketInput | null }): MarketInput {
  refuseUnless(market, 'invalidInput', 'market');
  return market;
}
