import type { ItemReference } from './item';

export type TraderIdentity = { id: string; name: string; portraitUrl?: string };

export type OfferItem = ItemReference & { quantity: number };

export type TraderOffer = {
  id: string;
  kind: 'buy' | 'sell' | 'barter';
  /** What the player hands in. For a value barter, every accepted item. */
  costItems: OfferItem[];
  /** What the player receives. */
  rewardItems: OfferItem[];
  /** In coins. */
  price?: number;
};

export type Trader = TraderIdentity & {
  isRotating: boolean;
  /** ISO 8601 date-time. */
  rotationEndsAt?: string;
  offers: TraderOffer[];
};
