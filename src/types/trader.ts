import type { ItemReference } from './item';

export type TraderIdentity = { id: string; name: string; portraitUrl?: string };

export const OFFER_KINDS = ['buy', 'sell', 'barter'] as const;

export type OfferKind = (typeof OFFER_KINDS)[number];

export type OfferItem = ItemReference & {
  quantity: number;
  /** What one unit counts towards `TraderOffer.requiredValue`; it can differ from the sell value. */
  barterValue?: number;
  /** The picture of a reward that the catalog may lack, such as a cosmetic. */
  iconUrl?: string;
};

export type TraderOffer = {
  /** Unique within one trader. */
  id: string;
  /** A `buy` offer costs either `price` or, in `costItems`, an item that serves as a currency. */
  kind: OfferKind;
  /** What the player hands in. For a value barter, every accepted item. */
  costItems: OfferItem[];
  /** What the player receives. */
  rewardItems: OfferItem[];
  /** In coins. */
  price?: number;
  /** Present for a value barter: the total value to hand in, in any mix of `costItems`. */
  requiredValue?: number;
  /** True for a value barter that also accepts every firearm. */
  acceptsAnyFirearm?: boolean;
  requiredLevel?: number;
  dailyLimit?: number;
};

export type Trader = TraderIdentity & {
  isRotating: boolean;
  /** ISO 8601 date-time. */
  rotationEndsAt?: string;
  offers: TraderOffer[];
};
