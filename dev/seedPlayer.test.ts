import { listObjectiveReferences } from '@/domain/quests/objectiveReferences';
import { validateStoredBuild } from '@/domain/skills/invalidSkills';
import { createPlayerData } from '@/stores/persistence/playerData';
import { PLAYER_PERSISTENCES } from '@/stores/persistence/playerPersistences';

import { GUN_BUILD_SEEDS, SKILL_BUILD_SEEDS } from './midGamePlayer';
import { SAMPLE_ENEMIES } from './sample/enemies';
import { createSampleProjects, SAMPLE_STATIONS } from './sample/hideout';
import { SAMPLE_ITEMS } from './sample/items';
import { createSampleMaps } from './sample/maps';
import { SAMPLE_QUESTS } from './sample/quests';
import { SAMPLE_SKILL_TREES } from './sample/skillTrees';
import { SAMPLE_WEAPONS } from './sample/weapons';
import { seedPlayerStorage } from './seedPlayer';
import { createMemoryStorage, type MemoryStorage } from '../tests/support/memoryStorage';
import { RECORDING_TIME } from '../tests/support/recordings';

const [SKILL_TREE] = SAMPLE_SKILL_TREES;

let storage: MemoryStorage;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(RECORDING_TIME) });
  storage = createMemoryStorage();
  await seedPlayerStorage(storage);
});

it('writes a value for every section', () => {
  const storeNames = new Set([...storage.values.keys()].map((key) => key.split('/')[1]));

  expect(storeNames).toEqual(
    new Set(['progress', 'skillBuilds', 'gunBuilds', 'notes', 'expeditions', 'trialProgress']),
  );
});

it('writes only values that pass the schema of their store', async () => {
  const reportFault = jest.fn();
  const playerData = createPlayerData(storage, reportFault);

  await playerData.hydrateStores();
  playerData.disconnectStores();

  expect(reportFault).not.toHaveBeenCalled();
});

it('refers only to ids in the sample', () => {
  const recordsByKind = {
    item: SAMPLE_ITEMS,
    quest: SAMPLE_QUESTS,
    objective: SAMPLE_QUESTS.flatMap(listObjectiveReferences),
    station: SAMPLE_STATIONS,
    project: createSampleProjects(Date.now()),
    map: createSampleMaps(),
    enemy: SAMPLE_ENEMIES,
    skill: SKILL_TREE.nodes,
  };
  const unknownIds: string[] = [];

  for (const persistence of PLAYER_PERSISTENCES) {
    persistence.visitReferences((kind, id) => {
      if (!recordsByKind[kind].some((record) => record.id === id)) unknownIds.push(id);
      return id;
    });
  }

  expect(unknownIds).toEqual([]);
});

it.each(SKILL_BUILD_SEEDS)('follows the skill rules in $name', ({ content }) => {
  expect(validateStoredBuild(SKILL_TREE, content).invalidSkills).toEqual([]);
});

it.each(GUN_BUILD_SEEDS)('fits only compatible attachments in $name', ({ content }) => {
  const { slots } = SAMPLE_WEAPONS.find(({ id }) => id === content.weaponId)!;

  const fittedSlots = slots.filter(({ id, attachmentIds }) =>
    attachmentIds.includes(content.attachments[id]),
  );

  expect(fittedSlots).toHaveLength(Object.keys(content.attachments).length);
});

it('adds no record when it runs again', async () => {
  const expectedKeys = [...storage.values.keys()];

  await seedPlayerStorage(storage);

  expect([...storage.values.keys()]).toEqual(expectedKeys);
});
