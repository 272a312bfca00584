import kebabCase from 'lodash/kebabCase';
import min from 'lodash/min';
import * as z from 'zod';

import type { OfferItem, Trader, TraderOffer } from '@/types/trader';

import { getTraderIdentity } from '../arctracker/traderIdentity';
import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';
import { parseEnvelope, parseRecords, recordIdSchema } from '../parseRecords';
import { mapItemReference } from './itemReference';

const TRADERS_URL = 'https://metaforge.app/api/arc-raiders/traders';

/** Appears among the accepted items, but names a category. */
const ANY_FIREARM_ID = 'any-firearm';

/** Matches the bundle size that ends a title such as `Raider Tokens x25`. */
const TITLE_QUANTITY_PATTERN = /\s+x([1-9]\d*)$/;

const envelopeSchema = z.object({ ermal: z.object({ offers: z.array(z.unknown()) }) });

const wireItemSchema = z.object({ id: z.string(), name: z.string().min(1) });

const wireOfferSchema = z.object({
  id: recordIdSchema,
  offer_title: z.string().min(1),
  coin_cost: z.number().nonnegative(),
  offer_end: z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString()),
  item: wireItemSchema.extend({ icon: z.string().nullish() }).nullish(),
  accepted_items: z
    .array(
      wireItemSchema.extend({
        value: z.number().nonnegative().nullish(),
        amount: z.int().positive().nullish(),
      }),
    )
    .min(1),
});

type WireOffer = z.infer<typeof wireOfferSchema>;

function mapReward({ item, offer_title: title }: WireOffer): OfferItem {
  const titleName = title.replace(TITLE_QUANTITY_PATTERN, '');
  return {
    ...mapItemReference(item ?? { id: kebabCase(titleName), name: titleName }),
    quantity: Number(TITLE_QUANTITY_PATTERN.exec(title)?.[1] ?? 1),
    iconUrl: item?.icon || undefined,
  };
}

/** `coin_cost` is the total value to hand in. At 0, `accepted_items` is a fixed list instead. */
function mapOffer(wireOffer: WireOffer): TraderOffer {
  const { id, coin_cost: requiredValue, accepted_items: acceptedItems } = wireOffer;
  return {
    id,
    kind: 'barter',
    costItems: acceptedItems
      .filter((item) => item.id !== ANY_FIREARM_ID)
      .map((item) => ({
        ...mapItemReference(item),
        quantity: item.amount ?? 1,
        barterValue: item.value || undefined,
      })),
    rewardItems: [mapReward(wireOffer)],
    requiredValue: requiredValue || undefined,
    acceptsAnyFirearm: acceptedItems.some((item) => item.id === ANY_FIREARM_ID),
  };
}

export async function fetchRotatingTraders(client: JsonClient): Promise<FetchedDataset<Trader>> {
  const body = await client.getJson(TRADERS_URL);
  const { ermal } = parseEnvelope('rotatingTraders', body, envelopeSchema);
  const { records } = parseRecords('rotatingTraders', ermal.offers, wireOfferSchema, (wire) => ({
    offer: mapOffer(wire),
    endsAt: wire.offer_end,
  }));
  const trader = {
    ...getTraderIdentity('Ermal'),
    isRotating: true,
    rotationEndsAt: min(records.map(({ endsAt }) => endsAt)),
    offers: records.map(({ offer }) => offer),
  };
  return { records: [trader] };
}
