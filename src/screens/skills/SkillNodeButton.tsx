import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ColorName, COLORS } from '@/constants/theme';
import { NODE_SIZE, type PositionedNode } from '@/domain/skills/branchLayout';
import { useLocale } from '@/hooks/useLocale';
import type { SkillNode } from '@/types/skill';

const MINOR_NODE_SIZE = 42;

type NodeState = 'allocated' | 'available' | 'locked';
type NodeColors = Record<'fill' | 'border' | 'icon' | 'text', ColorName>;

function getNodeState(rank: number, isRefused: boolean): NodeState {
  if (rank > 0) return 'allocated';
  return isRefused ? 'locked' : 'available';
}

function getNodeColors(state: NodeState, color: ColorName): NodeColors {
  switch (state) {
    case 'allocated':
      return { fill: color, border: color, icon: 'background', text: 'foreground' };
    case 'available':
      return { fill: 'surface', border: color, icon: color, text: 'foreground' };
    case 'locked':
      return { fill: 'raised', border: 'control', icon: 'muted', text: 'muted' };
  }
}

type SkillNodeButtonProps = PositionedNode & {
  rank: number;
  color: ColorName;
  isRefused: boolean;
  isSelected: boolean;
  onAddRank(node: SkillNode): void;
  onRemoveRanks(node: SkillNode, rankCount: number): void;
};

export const SkillNodeButton = memo(function SkillNodeButton({
  node,
  center,
  cellWidth,
  labelLineCount,
  rank,
  color,
  isRefused,
  isSelected,
  onAddRank,
  onRemoveRanks,
}: SkillNodeButtonProps): ReactNode {
  const { t, localizeText } = useLocale();
  const name = localizeText(node.name);
  const state = getNodeState(rank, isRefused);
  const colors = getNodeColors(state, color);
  const diameter = node.isMajor ? NODE_SIZE : MINOR_NODE_SIZE;
  const labelKey = state === 'locked' ? 'skills.lockedNodeLabel' : 'skills.nodeLabel';
  return (
    <Touchable
      testID={`skill-node-${node.id}`}
      aria-label={t(labelKey, { name, rank, maxRank: node.maxRank })}
      onPress={() => onAddRank(node)}
      onLongPress={() => onRemoveRanks(node, node.maxRank)}
      className="absolute items-center"
      style={{ left: center.x - cellWidth / 2, top: center.y - diameter / 2, width: cellWidth }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          width: diameter,
          height: diameter,
          borderWidth: isSelected ? 3 : 2,
          borderColor: COLORS[isSelected ? 'foreground' : colors.border],
          backgroundColor: COLORS[colors.fill],
        }}
      >
        <Icon name={node.icon} color={colors.icon} size={node.isMajor ? 26 : 22} />
      </View>
      <View className="absolute left-1/2 top-0 ml-3.5 rounded-full border border-background bg-control px-1.5 py-0.5">
        <Text variant="micro" color={colors.text} allowFontScaling={false}>
          {rank}/{node.maxRank}
        </Text>
      </View>
      <Text
        variant="micro"
        color={colors.text}
        allowFontScaling={false}
        numberOfLines={labelLineCount}
        className="mx-2 mt-0.5 bg-background text-center"
      >
        {name}
      </Text>
    </Touchable>
  );
});
