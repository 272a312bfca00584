import type { Quest } from '@/types/quest';

import type { QuestGraph } from './questGraph';

/** A row of a quest's full chain. Two adjacent rows are connected only if one requires the other. */
export type QuestChainEntry = {
  quest: Quest;
  isConnectedAbove: boolean;
  isConnectedBelow: boolean;
  /** The direct prerequisites of `quest`, unless the row above is the only one. */
  listedPrerequisites: readonly Quest[];
};

/** Returns `root` and the quests reachable through `edges` in post-order, which keeps each branch contiguous. */
function listInPostOrder(root: Quest, edges: ReadonlyMap<string, Quest[]>): Quest[] {
  const visitedQuests = new Set<Quest>();
  function visitQuest(quest: Quest): void {
    if (visitedQuests.has(quest)) return;
    for (const neighbor of edges.get(quest.id) ?? []) visitQuest(neighbor);
    visitedQuests.add(quest);
  }
  visitQuest(root);
  return [...visitedQuests];
}

/** Returns the ancestors of `currentQuest`, itself and its descendants, each after its prerequisites. */
export function buildQuestChain(graph: QuestGraph, currentQuest: Quest): QuestChainEntry[] {
  const ancestors = listInPostOrder(currentQuest, graph.prerequisitesById).slice(0, -1);
  const quests = [...ancestors, ...listInPostOrder(currentQuest, graph.dependentsById).reverse()];
  const prerequisiteLists = quests.map(({ id }) => graph.prerequisitesById.get(id) ?? []);

  function requiresPreviousQuest(index: number): boolean {
    return prerequisiteLists[index]?.some((quest) => quest === quests[index - 1]) ?? false;
  }

  return quests.map((quest, index) => {
    const prerequisites = prerequisiteLists[index] ?? [];
    const isConnectedAbove = requiresPreviousQuest(index);
    return {
      quest,
      isConnectedAbove,
      isConnectedBelow: requiresPreviousQuest(index + 1),
      listedPrerequisites: isConnectedAbove && prerequisites.length === 1 ? [] : prerequisites,
    };
  });
}
