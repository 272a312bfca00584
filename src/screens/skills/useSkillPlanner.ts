import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBuildLibrary } from '@/components/builds/useBuildLibrary';
import {
  type InvalidSkill,
  retainRemovedSkills,
  validateStoredBuild,
} from '@/domain/skills/invalidSkills';
import { addRank, removeRanks, setBonusPoints } from '@/domain/skills/skillAllocation';
import { countSpentPoints, findRefusal, getRank } from '@/domain/skills/skillRules';
import { useLocale } from '@/hooks/useLocale';
import { skillBuildStore } from '@/stores/skillBuildStore';
import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';
import { playErrorHaptic, playSelectionHaptic } from '@/utils/haptics';

import { formatRefusal } from './skillText';

/** An edit that freed at least one node. */
export type Deallocation = {
  nodeCount: number;
  refundedPoints: number;
  resultingDraft: SkillBuild;
  undoChange(): void;
};

type SkillPlannerState = {
  /** The legal part of the draft. */
  build: SkillBuild;
  invalidSkills: InvalidSkill[];
  selectedNode: SkillNode | undefined;
  /** Present only until the next change, so that Undo cannot overwrite a later edit. */
  deallocation: Deallocation | undefined;
  selectNode(node: SkillNode | undefined): void;
  allocateRank(node: SkillNode): void;
  deallocateRanks(node: SkillNode, rankCount: number): void;
  changeBonusPoints(bonusPoints: number): void;
  clearInvalidSkills(): void;
};

export function useSkillPlanner(tree: SkillTree): SkillPlannerState {
  const locale = useLocale();
  const { draft } = useBuildLibrary(skillBuildStore);
  const [selectedNode, setSelectedNode] = useState<SkillNode>();
  const [deallocation, setDeallocation] = useState<Deallocation>();
  const { build, invalidSkills } = validateStoredBuild(tree, draft);

  function writeDraft(nextBuild: SkillBuild): SkillBuild {
    const nextDraft = retainRemovedSkills(nextBuild, invalidSkills);
    skillBuildStore.updateDraft(() => nextDraft);
    return nextDraft;
  }

  function selectNode(node: SkillNode | undefined): void {
    setSelectedNode(node);
    setDeallocation(undefined);
  }

  function allocateRank(node: SkillNode): void {
    selectNode(node);
    const refusal = findRefusal(tree, build, node);
    if (refusal) {
      playErrorHaptic();
      AccessibilityInfo.announceForAccessibility(formatRefusal(locale, tree, refusal));
    } else if (getRank(build.ranks, node.id) < node.maxRank) {
      playSelectionHaptic();
      writeDraft(addRank(tree, build, node));
    }
  }

  function deallocateRanks(node: SkillNode, rankCount: number): void {
    selectNode(node);
    if (getRank(build.ranks, node.id) === 0) return;
    playSelectionHaptic();
    const nextBuild = removeRanks(tree, build, node, rankCount);
    const resultingDraft = writeDraft(nextBuild);
    const nodeCount = Object.keys(build.ranks).length - Object.keys(nextBuild.ranks).length;
    if (nodeCount === 0) return;
    AccessibilityInfo.announceForAccessibility(locale.t('skills.freed', { count: nodeCount }));
    setDeallocation({
      nodeCount,
      refundedPoints: countSpentPoints(build.ranks) - countSpentPoints(nextBuild.ranks),
      resultingDraft,
      undoChange: () => skillBuildStore.updateDraft(() => draft),
    });
  }

  return {
    build,
    invalidSkills,
    selectedNode,
    deallocation: deallocation?.resultingDraft === draft ? deallocation : undefined,
    selectNode,
    allocateRank,
    deallocateRanks,
    changeBonusPoints: (bonusPoints) => void writeDraft(setBonusPoints(tree, build, bonusPoints)),
    clearInvalidSkills: () => skillBuildStore.updateDraft(() => build),
  };
}
