import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { LocalizedText } from './language';

export const RANK_VALUE_KINDS = ['multiplier', 'probability', 'addend', 'absolute'] as const;

/** The magnitude of a skill's effect; `values[0]` applies at rank 1. */
export type RankValues = { kind: (typeof RANK_VALUE_KINDS)[number]; values: number[] };

export type SkillNode = {
  id: string;
  branchId: string;
  name: LocalizedText;
  /** Shown when the translations have no `skills.effects` key for the node. */
  effect?: LocalizedText;
  icon: keyof typeof MaterialCommunityIcons.glyphMap;
  /** 0 is the root row. The nodes of a row are drawn left to right in list order. */
  rowIndex: number;
  isMajor: boolean;
  /** Each rank costs one point. */
  maxRank: number;
  /** The points that must be spent in the branch before the first rank. */
  minBranchPoints: number;
  anyOfPrerequisiteIds: string[];
  rankValues?: RankValues;
};

export type SkillChoiceGroup = {
  nodeIds: string[];
  /** The gate of the first pick, the second pick and so on. Its length is the pick limit. */
  minBranchPointsPerPick: number[];
};

export type SkillTree = {
  /** The game version that the tree belongs to. */
  id: string;
  basePointCap: number;
  maxBonusPoints: number;
  branches: { id: string; name: LocalizedText }[];
  choiceGroups: SkillChoiceGroup[];
  nodes: SkillNode[];
};

/** Ranks by node id, in allocation order. A node at rank 0 has no entry. */
export type SkillRanks = Record<string, number>;

export type SkillBuild = { ranks: SkillRanks; bonusPoints: number };
