import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';
import { indexById } from '@/utils/collections';

import { computeLegalBuild } from './skillAllocation';
import { getRank } from './skillRules';

export type InvalidSkill = {
  nodeId: string;
  /** `undefined` when the tree no longer has the node. */
  node: SkillNode | undefined;
  refundedPoints: number;
};

type ValidatedBuild = { build: SkillBuild; invalidSkills: InvalidSkill[] };

/** Splits `storedBuild`, which may predate `tree`, into a legal build and the skills that lost ranks. */
export function validateStoredBuild(tree: SkillTree, storedBuild: SkillBuild): ValidatedBuild {
  const nodesById = indexById(tree.nodes);
  const build = computeLegalBuild(tree, storedBuild);
  const invalidSkills = Object.entries(storedBuild.ranks)
    .map(([nodeId, storedRank]) => ({
      nodeId,
      node: nodesById.get(nodeId),
      refundedPoints: storedRank - getRank(build.ranks, nodeId),
    }))
    .filter(({ refundedPoints }) => refundedPoints > 0);
  return { build, invalidSkills };
}

/** Adds the entries of removed nodes back to `build`, so that an edit does not delete them. */
export function retainRemovedSkills(build: SkillBuild, invalidSkills: InvalidSkill[]): SkillBuild {
  const ranks = { ...build.ranks };
  for (const { nodeId, node, refundedPoints } of invalidSkills) {
    if (!node) ranks[nodeId] = refundedPoints;
  }
  return { ...build, ranks };
}
