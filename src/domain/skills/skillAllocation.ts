import clamp from 'lodash/clamp';

import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';
import { indexById, setEntry } from '@/utils/collections';

import { countSpentPoints, findRefusal, getPointCap, getRank } from './skillRules';

function setRank(build: SkillBuild, nodeId: string, rank: number): SkillBuild {
  return { ...build, ranks: setEntry(build.ranks, nodeId, rank > 0 ? rank : undefined) };
}

/**
 * Returns the part of `build` that is legal in `tree`. It allocates the nodes again from an empty
 * build, so the points behind a gate never count toward that gate.
 */
export function computeLegalBuild(tree: SkillTree, build: SkillBuild): SkillBuild {
  function allocateNodes(legalBuild: SkillBuild, pendingNodes: SkillNode[]): SkillBuild {
    const node = pendingNodes.find((pendingNode) => !findRefusal(tree, legalBuild, pendingNode));
    if (!node) return legalBuild;
    const unspentPoints = getPointCap(tree, legalBuild) - countSpentPoints(legalBuild.ranks);
    const rank = Math.min(getRank(build.ranks, node.id), node.maxRank, unspentPoints);
    return allocateNodes(
      setRank(legalBuild, node.id, rank),
      pendingNodes.filter((pendingNode) => pendingNode !== node),
    );
  }

  const nodesById = indexById(tree.nodes);
  return allocateNodes(
    { ranks: {}, bonusPoints: Math.min(build.bonusPoints, tree.maxBonusPoints) },
    Object.keys(build.ranks).flatMap((nodeId) => nodesById.get(nodeId) ?? []),
  );
}

/** Returns `build` unchanged when `node` is refused or at `maxRank`. */
export function addRank(tree: SkillTree, build: SkillBuild, node: SkillNode): SkillBuild {
  const rank = getRank(build.ranks, node.id);
  if (rank >= node.maxRank || findRefusal(tree, build, node)) return build;
  return setRank(build, node.id, rank + 1);
}

/** Removes `rankCount` ranks of `node`, and every node that then loses its prerequisite or gate. */
export function removeRanks(
  tree: SkillTree,
  build: SkillBuild,
  node: SkillNode,
  rankCount: number,
): SkillBuild {
  const rank = getRank(build.ranks, node.id) - rankCount;
  return computeLegalBuild(tree, setRank(build, node.id, rank));
}

export function countSpentBonusPoints(tree: SkillTree, build: SkillBuild): number {
  return Math.max(0, countSpentPoints(build.ranks) - tree.basePointCap);
}

/** Clamps `bonusPoints` between the bonus points that are already spent and `maxBonusPoints`. */
export function setBonusPoints(
  tree: SkillTree,
  build: SkillBuild,
  bonusPoints: number,
): SkillBuild {
  const minBonusPoints = countSpentBonusPoints(tree, build);
  return { ...build, bonusPoints: clamp(bonusPoints, minBonusPoints, tree.maxBonusPoints) };
}
