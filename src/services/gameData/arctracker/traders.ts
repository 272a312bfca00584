import sortBy from 'lodash/sortBy';
import startCase from 'lodash/startCase';
import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';

import type { Trader, TraderOffer } from '@/types/trader';
import { appendToList } from '@/utils/collections';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseRecords, recordIdSchema } from '../parseRecords';
import { mapIngredients, quantityMapSchema } from './ingredients';
import { wireNameSchema } from './localizedText';
import { getTraderIdentity, getTraderSortIndex } from './traderIdentity';
import { fetchWireItems } from './wireItems';

/** An offer that costs only these items is a purchase; any other item makes it a barter. */
const CURRENCY_ITEM_IDS = new Set(['assorted_seeds']);
const SECONDS_PER_DAY = 86_400;

const wireVendorSchema = z.object({
  trader: z.string().min(1),
  cost: quantityMapSchema.refine((cost) => Object.keys(cost).length > 0),
  quantity: z.int().positive().nullish(),
  requiredLevel: z.int().nonnegative().nullish(),
  limit: z.int().nonnegative().nullish(),
  refreshSeconds: z.number().nullish(),
});

const wireItemSchema = z.object({
  id: recordIdSchema,
  name: wireNameSchema,
  value: z.number().nonnegative().nullish(),
  vendors: z.array(wireVendorSchema),
});

type WireVendor = z.infer<typeof wireVendorSchema>;

type WireItem = z.infer<typeof wireItemSchema>;

type VendorOffer = { traderName: string; offer: TraderOffer };

function hasVendors(wireItem: unknown): boolean {
  return (
    typeof wireItem === 'object' &&
    wireItem !== null &&
    'vendors' in wireItem &&
    Boolean(wireItem.vendors)
  );
}

function mapPurchaseOffer({ id, name }: WireItem, vendor: WireVendor, index: number): TraderOffer {
  const { coins, ...itemCost } = vendor.cost;
  const costItems = mapIngredients(itemCost).map((ingredient) => ({
    ...ingredient,
    englishName: startCase(ingredient.itemId),
  }));
  return {
    id: `${id}-${index}`,
    kind: costItems.every(({ itemId }) => CURRENCY_ITEM_IDS.has(itemId)) ? 'buy' : 'barter',
    costItems,
    rewardItems: [{ itemId: id, englishName: name.en, quantity: vendor.quantity ?? 1 }],
    price: coins,
    requiredLevel: vendor.requiredLevel || undefined,
    dailyLimit:
      vendor.limit && vendor.refreshSeconds === SECONDS_PER_DAY ? vendor.limit : undefined,
  };
}

/** The source lists no sell offers, so they are derived from the sell value of a trader's stock. */
function mapSellOffers({ id, name, value, vendors }: WireItem): VendorOffer[] {
  if (!value) return [];
  const offer: TraderOffer = {
    id: `${id}-sell`,
    kind: 'sell',
    costItems: [{ itemId: id, englishName: name.en, quantity: 1 }],
    rewardItems: [],
    price: value,
  };
  return uniqBy(vendors, 'trader').map(({ trader }) => ({ traderName: trader, offer }));
}

function mapVendorOffers(wireItem: WireItem): VendorOffer[] {
  const purchaseOffers = wireItem.vendors.map((vendor, index) => ({
    traderName: vendor.trader,
    offer: mapPurchaseOffer(wireItem, vendor, index),
  }));
  return [...purchaseOffers, ...mapSellOffers(wireItem)];
}

export async function fetchTraders(client: JsonClient): Promise<FetchedDataset<Trader>> {
  const wireItems = (await fetchWireItems(client)).filter(hasVendors);
  const dataset = parseRecords('traders', wireItems, wireItemSchema, mapVendorOffers);

  const offersByTraderName = new Map<string, TraderOffer[]>();
  for (const { traderName, offer } of dataset.records.flat()) {
    appendToList(offersByTraderName, traderName, offer);
  }
  const traders = Array.from(offersByTraderName, ([traderName, offers]) => ({
    ...getTraderIdentity(traderName),
    isRotating: false,
    offers,
  }));
  return {
    records: sortBy(traders, getTraderSortIndex),
    // An invalid item row may belong to any trader, so its trader id counts as unreadable.
    invalidRecordIds: dataset.invalidRecordIds?.map(() => null),
  };
}
