import { skillTreeSchema } from '@/services/gameData/bundled/skillTrees';
import type { SkillTree } from '@/types/skill';

import skillTree from './data/skillTree.json';

export const SAMPLE_SKILL_TREES: SkillTree[] = [skillTreeSchema.parse(skillTree)];
