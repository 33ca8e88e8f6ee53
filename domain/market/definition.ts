import type { MarketCategory } from '../marketCategories';
import { mapVersions } from '../merge';
import type { PostDefinition } from '../postBase/definition';
import { refuseUnless } from '../refusal';
import { ITEM_MARKS, marketInput, revisedItem, type MarketInput, type MarketPost } from './market';
import { formatAmount, parsePriceTag, withUnit } from './price';
import { priceWords, stateWords } from './wording';

const fields = { market: marketInput.nullish() };

interface MarketForm {
  /** The price is as typed, with its unit. */
  market: { price: string; isFree: boolean; forLending?: boolean; category: MarketCategory };
}

export const marketDefinition: PostDefinition<MarketPost, typeof fields, MarketForm> = {
  fields,
  savedInput: ({ market: { state, lentUntil, ...market } }) => ({ market }),
  mergedInput(versions, merge) {
    const field = merge.fieldsOf(mapVersions(versions, itemIn));
    return {
      market: {
        ...field('price', ({ priceRappen = null, unit, isFree }) => ({
          priceRappen,
          isFree,
          ...(unit && { unit }),
        })),
        ...field('forLending', ({ forLending }) => (forLending ? { forLending } : {})),
        category: field('category', ({ category }) => category),
      },
    };
  },
  blankForm: () => ({ market: { price: '', isFree: false, category: 'other' } }),
  formOf(input) {
    const { priceRappen = null, unit, isFree, forLending, category } = itemIn(input);
    const price = priceRappen === null ? '' : withUnit(formatAmount(priceRappen), unit);
    return { market: { price, isFree, category, ...(forLending && { forLending }) } };
  },
  inputOf: ({ market: { price, isFree, forLending, category } }) => ({
    market: {
      ...parsePriceTag(isFree ? '' : price),
      isFree,
      category,
      ...(forLending && { forLending }),
    },
  }),
  revise: (input, before) => ({ market: revisedItem(itemIn(input), before?.market) }),
  texts: ({ market }) => (market.unit ? [market.unit] : []),
  exported: ({
    market: { priceRappen, unit, isFree, forLending, category, state, lentUntil },
  }) => ({
    market: { priceRappen, unit, isFree, forLending, category, state, lentUntil },
  }),
  publicDetails: (post, translator) => ({
    labels: [
      post.type === 'marketSeek' && translator.t('market.seek.name'),
      post.market.forLending === true && translator.t('market.forLending'),
      post.market.state !== 'available' && stateWords(translator, post),
    ],
    facts: [priceWords(translator, post.market)],
  }),
  marked({ market: { lentUntil, ...market } }, mark) {
    const state = ITEM_MARKS.find((known) => known === mark);
    return state && { market: { ...market, state } };
  },
  isSettled: ({ market }) => market.state === 'sold',
};

export function itemIn({ market }: { market?: MarketInput | null }): MarketInput {
  refuseUnless(market, 'invalidInput', 'market');
  return market;
}
