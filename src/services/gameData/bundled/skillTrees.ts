import * as z from 'zod';

import skillTree from '@/content/skillTree.json';
import { LANGUAGES } from '@/types/language';
import { RANK_VALUE_KINDS, type SkillNode, type SkillTree } from '@/types/skill';

const countSchema = z.int().nonnegative();
const textSchema = z.record(z.enum(LANGUAGES), z.string());
// A test checks the names against the icon font, so that no service imports React Native.
const iconSchema = z.custom<SkillNode['icon']>((icon) => typeof icon === 'string');

const nodeSchema = z.strictObject({
  id: z.string(),
  branchId: z.string(),
  name: textSchema,
  effect: textSchema.optional(),
  icon: iconSchema,
  rowIndex: countSchema,
  isMajor: z.boolean(),
  maxRank: z.int().positive(),
  minBranchPoints: countSchema,
  anyOfPrerequisiteIds: z.array(z.string()),
  rankValues: z.object({ kind: z.enum(RANK_VALUE_KINDS), values: z.array(z.number()) }).optional(),
});

export const skillTreeSchema: z.ZodType<SkillTree> = z.strictObject({
  id: z.string(),
  basePointCap: countSchema,
  maxBonusPoints: countSchema,
  branches: z.array(z.object({ id: z.string(), name: textSchema })),
  choiceGroups: z.array(
    z.object({ nodeIds: z.array(z.string()), minBranchPointsPerPick: z.array(countSchema) }),
  ),
  nodes: z.array(nodeSchema),
});

export function getBundledSkillTrees(): SkillTree[] {
  return [skillTreeSchema.parse(skillTree)];
}
