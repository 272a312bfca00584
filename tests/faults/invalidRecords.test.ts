import { buildKeepContext } from '@/domain/keep/keepContext';
import { groupItemsByLabel } from '@/domain/keep/keepRule';
import { KEEP_RULE_DATASETS } from '@/services/sync/datasets';

import { createCatalog, createProgress } from '../support/builders';
import { createMemoryStorage } from '../support/memoryStorage';
import { RECORDING_TIME } from '../support/recordings';
import { createSyncedStorage, getQueryState, runSync } from '../support/syncState';
import { ITEMS_BODY } from '../support/wire/arctrackerBodies';
import { createWireGameData, WIRE_BODIES } from '../support/wire/endpoints';
import { applyMutation } from '../support/wire/mutations';

const ALL_ITEM_IDS = ITEMS_BODY.items.map(({ id }) => id);
const QUEST = 'quests.quests.errand';
const STATION = 'hideout.hideoutModules.loom';
const PROJECT = 'projects.projects.footbridge';
const GRIP_COST = [{ itemId: 'cork_grip', quantity: 1 }];
const INVALID_LANTERN = { [`items.items.${ALL_ITEM_IDS.indexOf('lantern')}.value`]: 'many' };

/** Syncs responses in which each path of `valuesByPath` has the given value. */
async function listUnlabelledItemIds(
  valuesByPath: Record<string, unknown>,
  { storage = createMemoryStorage(), progress = createProgress() } = {},
) {
  const bodies = Object.entries(valuesByPath)
    .map(([path, value]) => ({ path: path.split('.'), value }))
    .reduce(applyMutation, WIRE_BODIES);
  const sync = await runSync(storage, createWireGameData(bodies));
  const snapshots = KEEP_RULE_DATASETS.map((dataset) => getQueryState(sync, dataset).data);
  const [items, quests, stations, projects] = snapshots.map(({ records }) => records);
  const catalog = createCatalog({ items, quests, stations, projects, gaps: snapshots });
  const itemsByLabel = groupItemsByLabel(buildKeepContext(catalog, progress));
  const labelledItems = Object.values(itemsByLabel).flat();
  return items.filter((item) => !labelledItems.includes(item)).map(({ id }) => id);
}

beforeEach(() => void jest.spyOn(Date, 'now').mockReturnValue(Date.parse(RECORDING_TIME)));

afterEach(() => jest.restoreAllMocks());

describe('without a cached copy', () => {
  it.each([
    ['a quest with an invalid trader', ['lantern'], { [`${QUEST}.trader`]: null }],
    ['a quest with an invalid id', ['lantern'], { [`${QUEST}.id`]: null }],
    [
      'a quest with an invalid quantity',
      ['lantern'],
      { [`${QUEST}.requiredItemIds.0.quantity`]: 'two' },
    ],
    ['an invalid quest that requires nothing', [], { 'quests.quests.greeting.trader': null }],
    [
      'an invalid station',
      ['cork_grip'],
      { [`${STATION}.name`]: null, [`${STATION}.levels.0.requirementItemIds`]: GRIP_COST },
    ],
    [
      'an invalid project',
      ['cork_grip'],
      { [`${PROJECT}.name`]: null, [`${PROJECT}.phases.0.requirementItemIds`]: GRIP_COST },
    ],
    [
      'a project with an invalid end date',
      ['cork_grip'],
      { [`${PROJECT}.endDate`]: -1, [`${PROJECT}.phases.0.requirementItemIds`]: GRIP_COST },
    ],
    [
      'an invalid project that has ended',
      [],
      { [`${PROJECT}.phases`]: null, [`${PROJECT}.endDate`]: Date.UTC(2026, 5, 1) / 1000 },
    ],
    [
      'an invalid project that is disabled',
      [],
      { [`${PROJECT}.phases`]: null, [`${PROJECT}.disabled`]: true },
    ],
    [
      'an invalid item in a recycle yield',
      ['lantern'],
      { 'items.items.3.value': 'many', [`${QUEST}.requiredItemIds`]: [] },
    ],
  ])('%s leaves %j unlabelled', async (_, expectedIds, valuesByPath) => {
    expect(await listUnlabelledItemIds(valuesByPath)).toEqual(expectedIds);
  });

  it.each([
    ['a quest that is null', { [QUEST]: null }, ['twine']],
    ['a quest that is a stub', { [QUEST]: { id: 'errand' } }, ['twine']],
    ['a quest with an invalid item id', { [`${QUEST}.requiredItemIds.0.itemId`]: 7 }, ['twine']],
    ['a station without levels', { [`${STATION}.levels`]: null }, ['lantern', 'twine']],
    ['a project without phases', { [`${PROJECT}.phases`]: null }, ['lantern', 'twine']],
  ])('%s leaves only the Keep labels', async (_, valuesByPath, keepItemIds) => {
    const expectedIds = ALL_ITEM_IDS.filter((id) => !keepItemIds.includes(id));

    expect(await listUnlabelledItemIds(valuesByPath)).toEqual(expectedIds);
  });

  it('a tracked craft of an invalid item leaves only the Keep labels', async () => {
    const progress = createProgress({ goals: [{ kind: 'craft', refId: 'lantern', quantity: 1 }] });
    const expectedIds = ALL_ITEM_IDS.filter((id) => !['lantern', 'twine'].includes(id));

    expect(await listUnlabelledItemIds(INVALID_LANTERN, { progress })).toEqual(expectedIds);
  });

  it('a tracked craft of a removed item leaves every label', async () => {
    const progress = createProgress({ goals: [{ kind: 'craft', refId: 'removed', quantity: 1 }] });

    expect(await listUnlabelledItemIds(INVALID_LANTERN, { progress })).toEqual([]);
  });
});

describe('with a cached copy', () => {
  it.each([
    ['an invalid quest', [], { [`${QUEST}.trader`]: null }],
    ['a quest that is null', [], { [QUEST]: null }],
    [
      'an invalid quest that requires a new item',
      ['cork_grip'],
      { [`${QUEST}.trader`]: null, [`${QUEST}.requiredItemIds`]: GRIP_COST },
    ],
  ])('%s leaves %j unlabelled', async (_, expectedIds, valuesByPath) => {
    const storage = await createSyncedStorage();

    expect(await listUnlabelledItemIds(valuesByPath, { storage })).toEqual(expectedIds);
  });
});
