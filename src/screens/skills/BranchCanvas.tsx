import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { PanZoomView } from '@/components/PanZoomView';
import { IconButton } from '@/components/ui/IconButton';
import { computeBranchHeight, computeBranchLayout } from '@/domain/skills/branchLayout';
import { countBranchPoints, findRefusal, getRank } from '@/domain/skills/skillRules';
import { useLocale } from '@/hooks/useLocale';
import type { SkillBuild, SkillNode, SkillTree } from '@/types/skill';

import { getBranchColor } from './branchColors';
import { BranchGraph } from './BranchGraph';
import { GateMarker } from './GateMarker';
import { SkillNodeButton } from './SkillNodeButton';
import { useBranchViewport } from './useBranchViewport';

type BranchCanvasProps = {
  tree: SkillTree;
  branchId: string;
  build: SkillBuild;
  selectedNodeId: string | undefined;
  onAddRank(node: SkillNode): void;
  onRemoveRanks(node: SkillNode, rankCount: number): void;
};

export function BranchCanvas({
  tree,
  branchId,
  build,
  selectedNodeId,
  onAddRank,
  onRemoveRanks,
}: BranchCanvasProps): ReactNode {
  const { t } = useLocale();
  const branchNodes = useMemo(
    () => tree.nodes.filter((node) => node.branchId === branchId),
    [tree, branchId],
  );
  const { panZoom, contentSize, panBounds, isOverflowing, isOverview, toggleOverview } =
    useBranchViewport(branchId, computeBranchHeight(branchNodes));
  const layout = useMemo(
    () => computeBranchLayout(branchNodes, contentSize.width),
    [branchNodes, contentSize.width],
  );
  const color = getBranchColor(tree, branchId);
  const branchPoints = countBranchPoints(tree, build.ranks, branchId);
  return (
    <View className="flex-1">
      <PanZoomView panZoom={panZoom} contentSize={contentSize} panBounds={panBounds}>
        <BranchGraph layout={layout} size={contentSize} ranks={build.ranks} color={color} />
        {layout.nodes.map(({ node, ...geometry }) => (
          <SkillNodeButton
            key={node.id}
            node={node}
            {...geometry}
            rank={getRank(build.ranks, node.id)}
            color={color}
            isRefused={findRefusal(tree, build, node) !== undefined}
            isSelected={node.id === selectedNodeId}
            onAddRank={onAddRank}
            onRemoveRanks={onRemoveRanks}
          />
        ))}
        {layout.gates.map((gate) => (
          <GateMarker
            key={gate.y}
            {...gate}
            isOpen={branchPoints >= gate.minBranchPoints}
            color={color}
          />
        ))}
      </PanZoomView>
      {/* Separates panned content from the branch tabs without shrinking the viewport. */}
      <View className="pointer-events-none absolute inset-x-0 top-0 h-1.5 bg-background" />
      {/* A screen reader cannot pan, so this button is how it reaches the clipped nodes. */}
      {isOverflowing && (
        <IconButton
          icon={isOverview ? 'magnify-plus-outline' : 'magnify-minus-outline'}
          accessibilityLabel={isOverview ? t('skills.zoomIn') : t('skills.showWholeBranch')}
          onPress={toggleOverview}
          className="absolute bottom-5 right-2 bg-control"
        />
      )}
    </View>
  );
}
