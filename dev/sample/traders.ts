import { z } from 'zod';

import type { Ingredient, Item } from '@/types/item';
import type { OfferItem, Trader, TraderOffer } from '@/types/trader';
import { indexById } from '@/utils/collections';

import rotatingTrader from './data/rotatingTrader.json';
import traders from './data/traders.json';
import { SAMPLE_ITEMS } from './items';
import { ingredientsSchema } from './schemas';
import { getSampleTraderIdentity } from './traderIdentities';
import { getWeekIndex, getWeekStart } from './weeks';

const rewardSchema = z.strictObject({ itemId: z.string(), quantity: z.int().default(1) });

const offerRowSchema = rewardSchema.extend({
  price: z.int().optional(),
  cost: ingredientsSchema,
  requiredLevel: z.int().optional(),
  dailyLimit: z.int().optional(),
});

const traderRowSchema = z.strictObject({
  id: z.string(),
  purchases: z.array(offerRowSchema),
  barters: z.array(offerRowSchema),
});

const groupNameSchema = z.enum(['smallParts', 'largeParts', 'valuables']);

const valueBarterRowSchema = rewardSchema.extend({
  requiredValue: z.int(),
  acceptedGroup: groupNameSchema,
  acceptsAnyFirearm: z.boolean().optional(),
});

const rotatingTraderSchema = z.strictObject({
  /** For each group, the barter value by item id. */
  acceptedGroups: z.record(groupNameSchema, z.record(z.string(), z.int())),
  rotations: z.array(
    z.strictObject({
      valueBarters: z.array(valueBarterRowSchema),
      barters: z.array(offerRowSchema),
    }),
  ),
});

type OfferRow = z.output<typeof offerRowSchema>;

type ValueBarterRow = z.output<typeof valueBarterRowSchema>;

const ITEMS_BY_ID = indexById(SAMPLE_ITEMS);
const ROTATING_TRADER = rotatingTraderSchema.parse(rotatingTrader);

function getSampleItem(itemId: string): Item {
  const item = ITEMS_BY_ID.get(itemId);
  if (!item) throw new Error(`No sample item has the id "${itemId}"`);
  return item;
}

function createOfferItem({ itemId, quantity }: Ingredient): OfferItem {
  return { itemId, englishName: getSampleItem(itemId).name.en, quantity };
}

function createOffer(kind: 'buy' | 'barter', row: OfferRow): TraderOffer {
  const { itemId, quantity, cost, ...fields } = row;
  return {
    ...fields,
    id: `${itemId}-${kind}`,
    kind,
    costItems: cost.map(createOfferItem),
    rewardItems: [createOfferItem({ itemId, quantity })],
  };
}

function createSellOffer({ itemId }: OfferRow): TraderOffer {
  return {
    id: `${itemId}-sell`,
    kind: 'sell',
    costItems: [createOfferItem({ itemId, quantity: 1 })],
    rewardItems: [],
    price: getSampleItem(itemId).sellValue,
  };
}

function createValueBarter(row: ValueBarterRow): TraderOffer {
  const { itemId, quantity, acceptedGroup, ...fields } = row;
  return {
    ...fields,
    id: `${itemId}-barter`,
    kind: 'barter',
    costItems: Object.entries(ROTATING_TRADER.acceptedGroups[acceptedGroup]).map(
      ([acceptedItemId, barterValue]) => ({
        ...createOfferItem({ itemId: acceptedItemId, quantity: 1 }),
        barterValue,
      }),
    ),
    rewardItems: [createOfferItem({ itemId, quantity })],
  };
}

export const SAMPLE_TRADERS: Trader[] = traderRowSchema
  .array()
  .parse(traders)
  .map(({ id, purchases, barters }) => ({
    ...getSampleTraderIdentity(id),
    isRotating: false,
    offers: [
      ...purchases.map((row) => createOffer('buy', row)),
      ...purchases.map(createSellOffer),
      ...barters.map((row) => createOffer('barter', row)),
    ],
  }));

/** Returns the rotating trader with the offers of the week that contains `nowMs`. */
export function createSampleRotatingTraders(nowMs: number): Trader[] {
  const weekIndex = getWeekIndex(nowMs);
  const { rotations } = ROTATING_TRADER;
  const { valueBarters = [], barters = [] } = rotations[weekIndex % rotations.length] ?? {};
  return [
    {
      ...getSampleTraderIdentity('vesper'),
      isRotating: true,
      rotationEndsAt: getWeekStart(weekIndex + 1),
      offers: [
        ...valueBarters.map(createValueBarter),
        ...barters.map((row) => createOffer('barter', row)),
      ],
    },
  ];
}
