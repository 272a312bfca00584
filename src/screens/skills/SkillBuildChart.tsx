import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { computeLegalBuild } from '@/domain/skills/skillAllocation';
import { countBranchPoints } from '@/domain/skills/skillRules';
import type { SkillBuild, SkillTree } from '@/types/skill';

import { getBranchColor } from './branchColors';

type SkillBuildChartProps = { tree: SkillTree; storedBuild: SkillBuild };

/** A decorative bar chart of the points in each branch. */
export function SkillBuildChart({ tree, storedBuild }: SkillBuildChartProps): ReactNode {
  const { ranks } = computeLegalBuild(tree, storedBuild);
  const bars = tree.branches.map(({ id }) => ({ id, points: countBranchPoints(tree, ranks, id) }));
  const maxPoints = Math.max(1, ...bars.map(({ points }) => points));
  return (
    <View className="h-11 w-11 flex-row items-end justify-center gap-[3px] rounded-[13px] bg-foreground/10 py-2.5">
      {bars.map(({ id, points }) => (
        <View
          key={id}
          className="min-h-1 w-1.5 rounded-full"
          style={{
            height: `${(points / maxPoints) * 100}%`,
            backgroundColor: COLORS[points > 0 ? getBranchColor(tree, id) : 'selected'],
          }}
        />
      ))}
    </View>
  );
}
