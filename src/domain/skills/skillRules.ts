import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';

import type { SkillBuild, SkillChoiceGroup, SkillNode, SkillRanks, SkillTree } from '@/types/skill';

/** The reason that a node cannot gain a rank. */
export type SkillRefusal =
  | { kind: 'choice'; pickedNodes: SkillNode[] }
  | { kind: 'prerequisite'; prerequisiteNodes: SkillNode[] }
  | { kind: 'gate'; branchId: string; missingPoints: number }
  | { kind: 'cap'; pointCap: number };

export function getRank(ranks: SkillRanks, nodeId: string): number {
  return ranks[nodeId] ?? 0;
}

export function countSpentPoints(ranks: SkillRanks): number {
  return sum(Object.values(ranks));
}

export function countBranchPoints(tree: SkillTree, ranks: SkillRanks, branchId: string): number {
  return sumBy(tree.nodes, (node) => (node.branchId === branchId ? getRank(ranks, node.id) : 0));
}

export function getPointCap(tree: SkillTree, build: SkillBuild): number {
  return tree.basePointCap + build.bonusPoints;
}

export function findChoiceGroup(tree: SkillTree, nodeId: string): SkillChoiceGroup | undefined {
  return tree.choiceGroups.find(({ nodeIds }) => nodeIds.includes(nodeId));
}

function findNodes(tree: SkillTree, nodeIds: string[]): SkillNode[] {
  return tree.nodes.filter(({ id }) => nodeIds.includes(id));
}

function findFirstRankRefusal(
  tree: SkillTree,
  ranks: SkillRanks,
  { id, branchId, anyOfPrerequisiteIds, minBranchPoints }: SkillNode,
): SkillRefusal | undefined {
  const isAllocated = (nodeId: string): boolean => getRank(ranks, nodeId) > 0;

  const group = findChoiceGroup(tree, id);
  const pickedIds = group?.nodeIds.filter(isAllocated) ?? [];
  if (group && pickedIds.length >= group.minBranchPointsPerPick.length) {
    return { kind: 'choice', pickedNodes: findNodes(tree, pickedIds) };
  }

  if (anyOfPrerequisiteIds.length > 0 && !anyOfPrerequisiteIds.some(isAllocated)) {
    return { kind: 'prerequisite', prerequisiteNodes: findNodes(tree, anyOfPrerequisiteIds) };
  }

  const pickGate = group?.minBranchPointsPerPick[pickedIds.length] ?? 0;
  const missingPoints =
    Math.max(minBranchPoints, pickGate) - countBranchPoints(tree, ranks, branchId);
  return missingPoints > 0 ? { kind: 'gate', branchId, missingPoints } : undefined;
}

/** Returns why `node` cannot gain its next rank; `undefined` if it can, or if it is at `maxRank`. */
export function findRefusal(
  tree: SkillTree,
  build: SkillBuild,
  node: SkillNode,
): SkillRefusal | undefined {
  const rank = getRank(build.ranks, node.id);
  if (rank >= node.maxRank) return undefined;

  const firstRankRefusal = rank === 0 ? findFirstRankRefusal(tree, build.ranks, node) : undefined;
  if (firstRankRefusal) return firstRankRefusal;

  const pointCap = getPointCap(tree, build);
  return countSpentPoints(build.ranks) >= pointCap ? { kind: 'cap', pointCap } : undefined;
}
