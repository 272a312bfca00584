import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useBuildDraft } from '@/components/builds/useBuildLibrary';
import {
  type InvalidSkill,
  retainRemovedSkills,
  validateStoredBuild,
} from '@/domain/skills/invalidSkills';
import {
  addRank,
  computeLegalBuild,
  removeRanks,
  setBonusPoints,
} from '@/domain/skills/skillAllocation';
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

function getDraft(): SkillBuild {
  return skillBuildStore.library.getState().draft;
}

/** Applies `edit` to the legal part of the draft, and returns its result. */
function editDraft(tree: SkillTree, edit: (build: SkillBuild) => SkillBuild): SkillBuild {
  const { build, invalidSkills } = validateStoredBuild(tree, getDraft());
  const nextBuild = edit(build);
  skillBuildStore.updateDraft(() => retainRemovedSkills(nextBuild, invalidSkills));
  return nextBuild;
}

/** The actions read the draft from the store, so that their identity survives an edit. */
export function useSkillPlanner(tree: SkillTree): SkillPlannerState {
  const locale = useLocale();
  const draft = useBuildDraft(skillBuildStore);
  const [selectedNode, setSelectedNode] = useState<SkillNode>();
  const [deallocation, setDeallocation] = useState<Deallocation>();

  function selectNode(node: SkillNode | undefined): void {
    setSelectedNode(node);
    setDeallocation(undefined);
  }

  function allocateRank(node: SkillNode): void {
    selectNode(node);
    const currentBuild = computeLegalBuild(tree, getDraft());
    const refusal = findRefusal(tree, currentBuild, node);
    if (refusal) {
      playErrorHaptic();
      AccessibilityInfo.announceForAccessibility(formatRefusal(locale, tree, refusal));
    } else if (getRank(currentBuild.ranks, node.id) < node.maxRank) {
      playSelectionHaptic();
      editDraft(tree, (build) => addRank(tree, build, node));
    }
  }

  function deallocateRanks(node: SkillNode, rankCount: number): void {
    selectNode(node);
    const previousDraft = getDraft();
    const { ranks } = computeLegalBuild(tree, previousDraft);
    if (getRank(ranks, node.id) === 0) return;
    playSelectionHaptic();
    const nextBuild = editDraft(tree, (build) => removeRanks(tree, build, node, rankCount));
    const nodeCount = Object.keys(ranks).length - Object.keys(nextBuild.ranks).length;
    if (nodeCount === 0) return;
    AccessibilityInfo.announceForAccessibility(locale.t('skills.freed', { count: nodeCount }));
    setDeallocation({
      nodeCount,
      refundedPoints: countSpentPoints(ranks) - countSpentPoints(nextBuild.ranks),
      resultingDraft: getDraft(),
      undoChange: () => skillBuildStore.updateDraft(() => previousDraft),
    });
  }

  return {
    ...validateStoredBuild(tree, draft),
    selectedNode,
    deallocation: deallocation?.resultingDraft === draft ? deallocation : undefined,
    selectNode,
    allocateRank,
    deallocateRanks,
    changeBonusPoints: (bonusPoints) =>
      void editDraft(tree, (build) => setBonusPoints(tree, build, bonusPoints)),
    clearInvalidSkills: () =>
      skillBuildStore.updateDraft((storedBuild) => computeLegalBuild(tree, storedBuild)),
  };
}
