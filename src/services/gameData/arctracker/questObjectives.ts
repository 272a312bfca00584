import * as z from 'zod';

import type { QuestObjective } from '@/types/quest';

import { recordIdSchema } from '../parseRecords';
import { mapText, type WireText } from './localizedText';

const wireStepSchema = z.object({
  type: z.literal('step'),
  id: recordIdSchema,
  /** Index into the quest's `objectives` texts. */
  index: z.int(),
  amount: z.int().positive().nullish(),
  optional: z.boolean().nullish(),
  items: z.array(z.object({ itemId: recordIdSchema })).nullish(),
});

type WireGroup = {
  type: 'all' | 'sequence' | 'any' | 'count';
  id: string;
  need?: number | null;
  children: WireObjectiveNode[];
};

type WireObjectiveNode = z.infer<typeof wireStepSchema> | WireGroup;

export const wireObjectiveNodeSchema: z.ZodType<WireObjectiveNode> = z.union([
  wireStepSchema,
  z.object({
    type: z.enum(['all', 'sequence', 'any', 'count']),
    id: z.string(),
    need: z.int().positive().nullish(),
    children: z.array(z.lazy(() => wireObjectiveNodeSchema)),
  }),
]);

/** Flattens the objective tree below `node`. Steps inside an `any` or `count` group share a `choice`. */
export function mapObjectives(
  node: WireObjectiveNode,
  texts: WireText[],
  choice?: QuestObjective['choice'],
): QuestObjective[] {
  if (node.type !== 'step') {
    const isChoice = node.type === 'any' || node.type === 'count';
    return node.children.flatMap((child) => {
      const childChoice = isChoice
        ? { groupId: node.id, requiredCount: node.need ?? 1, optionId: child.id }
        : choice;
      return mapObjectives(child, texts, childChoice);
    });
  }

  const text = texts[node.index];
  if (!text) return [];
  return [
    {
      id: node.id,
      text: mapText(text),
      target: node.amount ?? 1,
      isOptional: node.optional ?? undefined,
      itemIds: node.items?.map(({ itemId }) => itemId) ?? [],
      choice,
    },
  ];
}
