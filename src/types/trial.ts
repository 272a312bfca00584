import type { LocalizedText } from './language';

export const TRIAL_KINDS = ['combat', 'search', 'other'] as const;

export type TrialKind = (typeof TRIAL_KINDS)[number];

export type Trial = {
  id: string;
  text: LocalizedText;
  kind: TrialKind;
  /** ISO 8601 date-times in UTC. `weekEnd` is exclusive. */
  weekStart: string;
  weekEnd: string;
  /** The count that completes the trial; 1 when the source states none. */
  target: number;
  imageUrl?: string;
  /** English names of the maps on which the trial counts; empty for every map. */
  mapNames: string[];
};

export type TrialProgress = {
  /** The start of the week to which `counts` belong; absent before the first change. */
  weekStart?: string;
  /** Count by trial id. */
  counts: Record<string, number>;
};
