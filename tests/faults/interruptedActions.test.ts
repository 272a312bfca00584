import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';

import { trackParts } from '@/domain/guns/partGoals';
import { buildNextLevel } from '@/domain/hideout/stationActions';
import { completePrerequisiteQuests, completeQuest } from '@/domain/quests/questActions';
import { buildQuestGraph } from '@/domain/quests/questGraph';
import { buildNameIndex } from '@/domain/referenceNames';
import type { PlayerData } from '@/stores/persistence/playerData';
import { PLAYER_PERSISTENCES } from '@/stores/persistence/playerPersistences';
import {
  migrateRenamedReferences,
  type NameIndexes,
  trackReferenceNames,
} from '@/stores/persistence/reconcileReferences';
import { updateProgress } from '@/stores/progressStore';
import type { PlayerProgress } from '@/types/progress';
import { REFERENCE_KINDS } from '@/types/reference';

import { createIngredients, createQuest, createStation } from '../support/builders';
import {
  createMemoryStorage,
  interruptAtEachWrite,
  listKeys,
  type MemoryStorage,
} from '../support/memoryStorage';
import {
  createReleasedStorage,
  getPlayerState,
  launchStores,
  loadPlayerState,
} from '../support/playerState';
import { createQuestChain } from '../support/quests';

function interruptAction(performAction: (playerData: PlayerData) => unknown) {
  return interruptAtEachWrite(createReleasedStorage(), async (storage) => {
    const { playerData } = await launchStores(storage);
    await performAction(playerData);
    await playerData.flushWrites();
  });
}

async function listDistinctStates(storages: MemoryStorage[]) {
  const states = [];
  for (const storage of storages) states.push(await loadPlayerState(storage));
  return uniqWith(states, isEqual);
}

const QUEST = createQuest('errand', { requiredItems: createIngredients({ lantern: 2 }) });
const QUEST_GRAPH = buildQuestGraph(
  createQuestChain({ errand: [], detour: ['errand'], finale: ['detour'] }),
);

it.each<[string, (progress: PlayerProgress) => PlayerProgress]>([
  ['completing a quest', (progress) => completeQuest(progress, QUEST)],
  [
    'building a level',
    (progress) => buildNextLevel(progress, createStation('loom', [{ twine: 8 }])),
  ],
  [
    'completing prerequisites',
    (progress) => completePrerequisiteQuests(progress, 'finale', QUEST_GRAPH),
  ],
  ['tracking parts', (progress) => trackParts(progress, ['sling_i', 'cork_grip'])],
])('%s is stored wholly or not at all', async (_, update) => {
  const oldState = await loadPlayerState(createReleasedStorage());

  const storages = await interruptAction(() => updateProgress(update));

  expect(await listDistinctStates(storages)).toEqual([
    oldState,
    { ...oldState, progress: update(oldState.progress) },
  ]);
});

describe('clearing the data', () => {
  it('deletes every record or none', async () => {
    const oldState = await loadPlayerState(createReleasedStorage());
    const emptyState = await loadPlayerState(createMemoryStorage());

    const storages = await interruptAction((playerData) => playerData.clearPlayerData());

    expect(await listDistinctStates(storages)).toEqual([
      oldState,
      { ...emptyState, entitlement: oldState.entitlement },
    ]);
  });

  it('is finished by the next launch', async () => {
    const [, ...storages] = await interruptAction((playerData) => playerData.clearPlayerData());

    for (const storage of storages) {
      await launchStores(storage);
      expect(listKeys(storage, 'player')).toEqual(['player/entitlement']);
    }
  });
});

it('finishes an interrupted rename at the next launch', async () => {
  const indexes = {
    ...Object.fromEntries(REFERENCE_KINDS.map((kind) => [kind, buildNameIndex([])])),
    item: buildNameIndex([{ id: 'lamp', name: { en: 'Lantern' } }]),
  } as NameIndexes;
  function reconcileReferences() {
    for (const persistence of PLAYER_PERSISTENCES) {
      migrateRenamedReferences(persistence, indexes);
      const stopTracking = trackReferenceNames(persistence, indexes);
      stopTracking();
    }
  }
  const { progress, notes } = await loadPlayerState(createReleasedStorage());
  const expectedState = JSON.parse(
    JSON.stringify({ progress, notes }).replaceAll('"lantern"', '"lamp"'),
  );

  for (const storage of await interruptAction(reconcileReferences)) {
    await launchStores(storage);
    reconcileReferences();
    expect(getPlayerState()).toEqual(expect.objectContaining(expectedState));
  }
});
