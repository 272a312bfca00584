import type { LocalizedText } from './language';

export type IdentifiedRecord = { id: string };

export type NamedRecord = IdentifiedRecord & { name: LocalizedText };

/** What the keep rule lacks because records of one dataset failed validation. */
export type DataGap = {
  /** True when the cache could not supply what an invalid record holds. */
  isIncomplete?: boolean;
  /** The items whose label that can change. When absent from an incomplete dataset, it can be any item. */
  affectedItemIds?: string[];
};
