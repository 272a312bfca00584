import type { Quest } from '@/types/quest';
import { appendToList, bucketSortBy, indexById } from '@/utils/collections';

/** The prerequisite relation, without unknown ids and without cycles. */
export type QuestGraph = {
  /** By chain depth, so that each quest follows its prerequisites. */
  orderedQuests: readonly Quest[];
  prerequisitesById: ReadonlyMap<string, Quest[]>;
  dependentsById: ReadonlyMap<string, Quest[]>;
};

/**
 * Drops each prerequisite that is not in `quests` or that closes a cycle, since either would lock a
 * quest permanently.
 */
export function buildQuestGraph(quests: readonly Quest[]): QuestGraph {
  const questsById = indexById(quests);
  const prerequisitesById = new Map<string, Quest[]>();
  const dependentsById = new Map<string, Quest[]>();
  const depthsById = new Map<string, number>();
  const visitedIds = new Set<string>();

  /** Returns the chain depth of `quest`, or `undefined` if its own visit is still in progress. */
  function visitQuest(quest: Quest): number | undefined {
    if (visitedIds.has(quest.id)) return depthsById.get(quest.id);
    visitedIds.add(quest.id);

    let depth = 0;
    for (const prerequisiteId of new Set(quest.prerequisiteIds)) {
      const prerequisite = questsById.get(prerequisiteId);
      if (!prerequisite) continue;
      const prerequisiteDepth = visitQuest(prerequisite);
      if (prerequisiteDepth === undefined) continue;
      appendToList(prerequisitesById, quest.id, prerequisite);
      appendToList(dependentsById, prerequisiteId, quest);
      depth = Math.max(depth, prerequisiteDepth + 1);
    }
    depthsById.set(quest.id, depth);
    return depth;
  }

  for (const quest of quests) visitQuest(quest);
  const orderedQuests = bucketSortBy(quests, ({ id }) => depthsById.get(id) ?? 0);
  return { orderedQuests, prerequisitesById, dependentsById };
}

function listReachableQuests(
  graph: QuestGraph,
  edges: ReadonlyMap<string, Quest[]>,
  questId: string,
): Quest[] {
  const reachableQuests = new Set(edges.get(questId));
  // A Set iterator also visits the entries that are added during the iteration.
  for (const { id } of reachableQuests) {
    for (const neighbor of edges.get(id) ?? []) reachableQuests.add(neighbor);
  }
  return graph.orderedQuests.filter((quest) => reachableQuests.has(quest));
}

/** Returns the direct and indirect prerequisites of `questId`, in chain order. */
export function listAncestorQuests(graph: QuestGraph, questId: string): Quest[] {
  return listReachableQuests(graph, graph.prerequisitesById, questId);
}

/** Returns the direct and indirect dependents of `questId`, in chain order. */
export function listDescendantQuests(graph: QuestGraph, questId: string): Quest[] {
  return listReachableQuests(graph, graph.dependentsById, questId);
}
