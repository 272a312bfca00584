import { memoizeOne } from 'memoize-one';

import { buildQuestGraph } from '@/domain/quests/questGraph';
import type { QuestContext } from '@/domain/quests/questStatus';
import { useCatalog } from '@/hooks/useCatalog';
import { useProgressStore } from '@/stores/progressStore';

// Every caller passes the same quests, so the graph is built once per sync.
const getQuestGraph = memoizeOne(buildQuestGraph);

export function useQuestContext(): QuestContext {
  const { quests } = useCatalog();
  const progressById = useProgressStore((progress) => progress.quests);
  return { graph: getQuestGraph(quests), progressById };
}
