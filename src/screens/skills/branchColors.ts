import type { ColorName } from '@/constants/theme';
import type { SkillTree } from '@/types/skill';

const BRANCH_COLORS: ColorName[] = ['primary', 'warning', 'info'];

export function getBranchColor(tree: SkillTree, branchId: string): ColorName {
  return BRANCH_COLORS[tree.branches.findIndex(({ id }) => id === branchId)] ?? 'planner';
}
