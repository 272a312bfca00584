import type { SkillTree } from '@/types/skill';

export function getBundledSkillTrees(): SkillTree[] {
  return [];
}
