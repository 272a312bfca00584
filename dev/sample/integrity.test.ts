import { LANGUAGES } from '@/types/language';
import type { IdentifiedRecord, NamedRecord } from '@/types/record';

import { SAMPLE_STATIONS } from './hideout';
import { listUntranslatedEffects } from '../../tests/support/untranslatedEffects';
import { fakeGameData } from '../fakeGameData';
import { SAMPLE_ITEMS, SAMPLE_STAT_LABELS } from './items';
import { createGlyphPicture } from './pictures';
import { SAMPLE_QUESTS } from './quests';
import { SAMPLE_TRADER_IDENTITIES } from './traderIdentities';
import {
  getItemIds,
  getRecord,
  listLinkedItemIds,
  SAMPLE_PROJECTS,
} from '../../tests/support/sampleRecords';

const MAP_IDS = [
  'cinder_flats',
  'harrow_docks',
  'glasswood',
  'sunken_metro',
  'meridian_array',
  'frostline_quarry',
];

function findUnknownIds(ids: string[], records: IdentifiedRecord[]): string[] {
  const knownIds = new Set(records.map((record) => record.id));
  return ids.filter((id) => !knownIds.has(id));
}

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function collectTransitivePrerequisiteIds(questId: string): Set<string> {
  const prerequisiteIds = new Set(getRecord(SAMPLE_QUESTS, questId).prerequisiteIds);
  // A Set iterator also visits the entries that are added during iteration.
  for (const prerequisiteId of prerequisiteIds) {
    getRecord(SAMPLE_QUESTS, prerequisiteId).prerequisiteIds.forEach((id) =>
      prerequisiteIds.add(id),
    );
  }
  return prerequisiteIds;
}

describe.each<[string, NamedRecord[], number]>([
  ['items', SAMPLE_ITEMS, 597],
  ['quests', SAMPLE_QUESTS, 72],
  ['stations', SAMPLE_STATIONS, 8],
  ['projects', SAMPLE_PROJECTS, 4],
])('sample %s', (_datasetName, records, expectedCount) => {
  it(`has ${expectedCount} records`, () => {
    expect(records).toHaveLength(expectedCount);
  });

  it('has unique ids', () => {
    expect(findDuplicates(records.map((record) => record.id))).toEqual([]);
  });

  it('has unique English names', () => {
    expect(findDuplicates(records.map((record) => record.name.en))).toEqual([]);
  });
});

describe('references', () => {
  it('resolves every item id in an item', () => {
    expect(findUnknownIds(SAMPLE_ITEMS.flatMap(listLinkedItemIds), SAMPLE_ITEMS)).toEqual([]);
  });

  it('resolves every item id in a quest, except the coin currency', () => {
    const itemIds = SAMPLE_QUESTS.flatMap((quest) => [
      ...getItemIds([...quest.requiredItems, ...quest.rewards, ...quest.optionalRewards]),
      ...quest.objectives.flatMap((objective) => objective.itemIds),
    ]);

    expect(new Set(findUnknownIds(itemIds, SAMPLE_ITEMS))).toEqual(new Set(['coins']));
  });

  it('resolves every item id in a station level', () => {
    const costs = SAMPLE_STATIONS.flatMap(({ levels }) => levels).flatMap(({ cost }) => cost);

    expect(findUnknownIds(getItemIds(costs), SAMPLE_ITEMS)).toEqual([]);
  });

  it('resolves every item id in a project phase', () => {
    const phases = SAMPLE_PROJECTS.flatMap((project) => project.phases);
    const ingredients = phases.flatMap((phase) => [...phase.cost, ...phase.rewards]);

    expect(findUnknownIds(getItemIds(ingredients), SAMPLE_ITEMS)).toEqual([]);
  });

  it('resolves every station id in a recipe or research', () => {
    const stationIds = [
      ...SAMPLE_ITEMS.flatMap((item) => item.recipe?.stationIds ?? []),
      ...SAMPLE_ITEMS.flatMap((item) => item.research?.stationId ?? []),
    ];

    expect(findUnknownIds(stationIds, SAMPLE_STATIONS)).toEqual([]);
  });

  it('has a stat label for every stat', () => {
    const statIds = SAMPLE_ITEMS.flatMap((item) => Object.keys(item.stats));

    expect(findUnknownIds(statIds, SAMPLE_STAT_LABELS)).toEqual([]);
  });
});

describe('pictures', () => {
  it('has an SVG for every item, station and trader', () => {
    const pictureUrls = [
      ...SAMPLE_ITEMS.map((item) => item.iconUrl),
      ...SAMPLE_STATIONS.map((station) => station.imageUrl),
      ...SAMPLE_TRADER_IDENTITIES.map((trader) => trader.portraitUrl),
    ];

    expect(pictureUrls.filter((url) => !url?.startsWith('data:image/svg+xml;base64,'))).toEqual([]);
  });

  it('throws for an icon name that is not in the icon set', () => {
    expect(() => createGlyphPicture('unknown-icon', 'steel')).toThrow('"unknown-icon"');
  });
});

describe('translations', () => {
  it.each<[string, NamedRecord[]]>([
    ['material', SAMPLE_ITEMS.filter((item) => item.category.endsWith(' Material'))],
    ['station', SAMPLE_STATIONS],
    ['stat label', SAMPLE_STAT_LABELS],
  ])('names every %s in every language', (_recordType, records) => {
    const incompleteRecords = records.filter(({ name }) =>
      LANGUAGES.some((language) => !name[language]),
    );

    expect(incompleteRecords).toEqual([]);
  });

  it('translates every effect label and value into Japanese', async () => {
    expect(await listUntranslatedEffects(fakeGameData)).toEqual([]);
  });
});

describe('quests', () => {
  it('has quests from six traders', () => {
    expect(new Set(SAMPLE_QUESTS.map((quest) => quest.trader.id)).size).toBe(6);
  });

  it('uses exactly the six sample maps', () => {
    expect(new Set(SAMPLE_QUESTS.flatMap((quest) => quest.mapIds))).toEqual(new Set(MAP_IDS));
  });

  it('has no prerequisite cycle', () => {
    const questIds = SAMPLE_QUESTS.map((quest) => quest.id);

    expect(questIds.filter((id) => collectTransitivePrerequisiteIds(id).has(id))).toEqual([]);
  });

  it('has at least 40 transitive prerequisites for The Last Door', () => {
    expect(collectTransitivePrerequisiteIds('the_last_door').size).toBeGreaterThanOrEqual(40);
  });
});

describe('createSampleProjects', () => {
  it('offsets the end dates from nowMs', () => {
    expect(SAMPLE_PROJECTS.map((project) => project.endsAt)).toEqual([
      '2026-12-11T06:00:00.000Z',
      '2026-11-12T06:00:00.000Z',
      undefined,
      '2026-10-13T06:00:00.000Z',
    ]);
  });
});
