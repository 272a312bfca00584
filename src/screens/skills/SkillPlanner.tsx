import sumBy from 'lodash/sumBy';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { countBranchPoints } from '@/domain/skills/skillRules';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import type { SkillTree } from '@/types/skill';
import { estimateTextWidth } from '@/utils/estimateTextWidth';

import { BranchCanvas } from './BranchCanvas';
import { getBranchColor } from './branchColors';
import { DeallocationNotice } from './DeallocationNotice';
import { GestureHints } from './GestureHints';
import { InvalidSkillsBanner } from './InvalidSkillsBanner';
import { PointsToolbar } from './PointsToolbar';
import { SkillDetails } from './SkillDetails';
import { SkillPanelLayout } from './SkillPanelLayout';
import { useSkillPlanner } from './useSkillPlanner';

/** On a narrow screen, wider branch names leave no room for their point counts. */
const MAX_NARROW_NAMES_WIDTH_EM = 17;

type SkillPlannerProps = { tree: SkillTree };

export function SkillPlanner({ tree }: SkillPlannerProps): ReactNode {
  const { localizeText, formatNumber } = useLocale();
  const planner = useSkillPlanner(tree);
  const { build, invalidSkills, selectedNode, deallocation } = planner;
  const [branchId, setBranchId] = useState(tree.branches[0]?.id ?? '');

  const isNarrow = useIsNarrow();
  const namesWidthEm = sumBy(tree.branches, ({ name }) => estimateTextWidth(localizeText(name)));
  const hasPointCounts = !isNarrow || namesWidthEm <= MAX_NARROW_NAMES_WIDTH_EM;
  const segments = tree.branches.map(({ id, name }) => {
    const points = countBranchPoints(tree, build.ranks, id);
    return {
      value: id,
      label: localizeText(name),
      detail: hasPointCounts && points > 0 ? formatNumber(points) : undefined,
      detailColor: getBranchColor(tree, id),
    };
  });

  function selectBranch(nextBranchId: string): void {
    setBranchId(nextBranchId);
    planner.selectNode(undefined);
  }

  function renderPanelContent(): ReactNode {
    if (deallocation) return <DeallocationNotice deallocation={deallocation} />;
    if (!selectedNode) return <GestureHints />;
    return (
      <SkillDetails
        tree={tree}
        build={build}
        node={selectedNode}
        onRemoveRanks={(rankCount) => planner.deallocateRanks(selectedNode, rankCount)}
      />
    );
  }

  return (
    <SkillPanelLayout panel={renderPanelContent()}>
      <InvalidSkillsBanner invalidSkills={invalidSkills} onClear={planner.clearInvalidSkills} />
      <View className="gap-1.5 px-4 pt-1.5">
        <PointsToolbar tree={tree} build={build} onChangeBonusPoints={planner.changeBonusPoints} />
        <SegmentedControl segments={segments} value={branchId} onChange={selectBranch} />
      </View>
      <BranchCanvas
        tree={tree}
        branchId={branchId}
        build={build}
        selectedNodeId={selectedNode?.id}
        onAddRank={planner.allocateRank}
        onRemoveRanks={planner.deallocateRanks}
      />
    </SkillPanelLayout>
  );
}
