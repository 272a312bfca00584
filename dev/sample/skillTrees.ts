import type { SkillTree } from '@/types/skill';

export const SAMPLE_SKILL_TREES: SkillTree[] = [];
