import { useLayoutEffect } from 'react';

import { listObjectiveReferences } from '@/domain/quests/objectiveReferences';
import { buildNameIndex } from '@/domain/referenceNames';
import { DATASETS } from '@/services/sync/datasets';
import { PLAYER_PERSISTENCES } from '@/stores/persistence/playerPersistences';
import {
  migrateRenamedReferences,
  type NameIndexes,
  trackReferenceNames,
} from '@/stores/persistence/reconcileReferences';

import { useDataset } from './useDataset';
import { discardUndoToasts } from './useToast';

/** Keeps player records attached to game records across patches that rename ids. */
export function useReferenceReconciliation(): void {
  const items = useDataset(DATASETS.items);
  const quests = useDataset(DATASETS.quests);
  const stations = useDataset(DATASETS.stations);
  const projects = useDataset(DATASETS.projects);
  const maps = useDataset(DATASETS.maps);
  const enemies = useDataset(DATASETS.enemies);
  const skillTrees = useDataset(DATASETS.skillTrees);

  // A layout effect, so that no frame shows labels computed from ids that are about to be migrated.
  useLayoutEffect(() => {
    const indexes: NameIndexes = {
      item: buildNameIndex(items),
      quest: buildNameIndex(quests),
      objective: buildNameIndex(quests.flatMap(listObjectiveReferences)),
      station: buildNameIndex(stations),
      project: buildNameIndex(projects),
      map: buildNameIndex(maps),
      enemy: buildNameIndex(enemies),
      skill: buildNameIndex(skillTrees.flatMap(({ nodes }) => nodes)),
    };
    const unsubscribeFunctions = PLAYER_PERSISTENCES.map((persistence) => {
      // An earlier Undo would bring the former ids back.
      if (migrateRenamedReferences(persistence, indexes)) discardUndoToasts();
      return trackReferenceNames(persistence, indexes);
    });
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [items, quests, stations, projects, maps, enemies, skillTrees]);
}
