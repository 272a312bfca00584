import partition from 'lodash/partition';
import { type ReactNode, useId } from 'react';
import { Circle, Defs, Line, Path, RadialGradient, Stop, Svg } from 'react-native-svg';

import { type ColorName, COLORS } from '@/constants/theme';
import { type BranchLayout, NODE_SIZE } from '@/domain/skills/branchLayout';
import { getRank } from '@/domain/skills/skillRules';
import type { Size } from '@/types/geometry';
import type { SkillNode, SkillRanks } from '@/types/skill';

const GLOW_RADIUS = 38;
const CORNER_RADIUS = 8;
/** From a prerequisite's centre up to the horizontal segment of its edges, below the labels of the next row. */
const JUNCTION_OFFSET = NODE_SIZE / 2 + 4;

/** The edges between two rows share one horizontal segment, so they merge instead of crossing. */
function buildEdgePath({ from, to }: BranchLayout['edges'][number]): string {
  const [start, end] = [from.center, to.center];
  const junctionY = start.y - JUNCTION_OFFSET;
  const cornerOffsetX = Math.sign(end.x - start.x) * CORNER_RADIUS;
  return [
    `M${start.x} ${start.y}`,
    `V${junctionY + CORNER_RADIUS}`,
    `Q${start.x} ${junctionY} ${start.x + cornerOffsetX} ${junctionY}`,
    `H${end.x - cornerOffsetX}`,
    `Q${end.x} ${junctionY} ${end.x} ${junctionY - CORNER_RADIUS}`,
    `V${end.y}`,
  ].join(' ');
}

type BranchGraphProps = { layout: BranchLayout; size: Size; ranks: SkillRanks; color: ColorName };

/** The layer behind the node buttons: gate lines, edges, and a glow for each allocated node. */
export function BranchGraph({ layout, size, ranks, color }: BranchGraphProps): ReactNode {
  const gradientId = useId();
  const isAllocated = (node: SkillNode): boolean => getRank(ranks, node.id) > 0;
  const [activeEdges, inactiveEdges] = partition(
    layout.edges,
    ({ from, to }) => isAllocated(from.node) && isAllocated(to.node),
  );
  return (
    <Svg {...size} aria-hidden>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.4} stopColor={COLORS[color]} stopOpacity={0.28} />
          <Stop offset={0.7} stopColor={COLORS[color]} stopOpacity={0.07} />
          <Stop offset={1} stopColor={COLORS[color]} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {layout.gates.map(({ y }) => (
        <Line
          key={y}
          x1="9%"
          x2="96%"
          y1={y}
          y2={y}
          stroke={COLORS.control}
          strokeDasharray="3 5"
        />
      ))}
      <Path
        d={inactiveEdges.map(buildEdgePath).join(' ')}
        fill="none"
        stroke={COLORS.control}
        strokeWidth={2.5}
      />
      <Path
        d={activeEdges.map(buildEdgePath).join(' ')}
        fill="none"
        stroke={COLORS[color]}
        strokeWidth={2.5}
      />
      {layout.nodes
        .filter(({ node }) => isAllocated(node))
        .map(({ node, center }) => (
          <Circle
            key={node.id}
            cx={center.x}
            cy={center.y}
            r={GLOW_RADIUS}
            fill={`url(#${gradientId})`}
          />
        ))}
    </Svg>
  );
}
