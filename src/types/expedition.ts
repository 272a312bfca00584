export const EXPEDITION_OUTCOMES = ['extracted', 'died'] as const;

export type ExpeditionOutcome = (typeof EXPEDITION_OUTCOMES)[number];

export type Expedition = {
  id: string;
  mapId: string;
  /** ISO 8601 date-time. */
  date: string;
  outcome: ExpeditionOutcome;
  /** In coins: earned when `outcome` is `extracted`, lost when it is `died`. */
  lootValue: number;
  notes: string;
};
