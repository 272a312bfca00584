import type { TraderOffer } from '@/types/trader';

import { listOfferComparisons } from './offerComparisons';
import { resolveOffers } from './offerIndex';
import { createIngredients, createItem, createRecipe } from '../../../tests/support/builders';
import { createOffer, createOfferItem, createTrader } from '../../../tests/support/traderBuilders';
import { buildItemIndex } from '../items/itemIndex';

const ITEM_INDEX = buildItemIndex([
  createItem('metal', { sellValue: 50 }),
  createItem('unpriced'),
  createItem('ammo', { sellValue: 4, recipe: createRecipe({ metal: 3 }, 25) }),
  createItem('radio', { sellValue: 80, recycle: createIngredients({ metal: 2 }) }),
  createItem('gadget', { sellValue: 900, recipe: createRecipe({ metal: 1, unpriced: 1 }) }),
]);

const FOUR_METAL = createOfferItem('metal', { quantity: 4 });

it.each<[string, TraderOffer, Record<string, number>]>([
  [
    'prorates the materials of a batch to the bundle size',
    createOffer('ammo', { rewardItems: [createOfferItem('ammo', { quantity: 10 })] }),
    { materialValue: 60 },
  ],
  ['gives the sell value of an item without a recipe', createOffer('radio'), { sellValue: 80 }],
  ['gives no partial total when a material is unpriced', createOffer('gadget'), { sellValue: 900 }],
  [
    'totals the items that are handed in',
    createOffer('radio', { kind: 'barter', costItems: [FOUR_METAL, createOfferItem('ammo')] }),
    { costValue: 204, sellValue: 80 },
  ],
  [
    'does not total the alternatives of a value barter',
    createOffer('radio', { kind: 'barter', costItems: [FOUR_METAL], requiredValue: 500 }),
    { sellValue: 80 },
  ],
  [
    'gives the recycle value for a sale',
    createOffer('sale', { kind: 'sell', costItems: [createOfferItem('radio')] }),
    { recycleValue: 100 },
  ],
  ['gives nothing for a reward outside the catalog', createOffer('cosmetic'), {}],
])('%s', (_, offer, expectedValues) => {
  const [resolvedOffer] = resolveOffers(createTrader([offer]), ITEM_INDEX);

  const comparisons = listOfferComparisons(resolvedOffer, ITEM_INDEX);

  expect(comparisons.map(({ kind, value }) => [kind, value])).toEqual(
    Object.entries(expectedValues),
  );
});
