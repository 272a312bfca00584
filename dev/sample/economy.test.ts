import countBy from 'lodash/countBy';
import sumBy from 'lodash/sumBy';

import type { Project } from '@/types/hideout';
import type { Item } from '@/types/item';

import { SAMPLE_STATIONS } from './hideout';
import { SAMPLE_ITEMS } from './items';
import { SAMPLE_QUESTS } from './quests';
import {
  getItemIds,
  getRecord,
  listLinkedItemIds,
  NOW_MS,
  SAMPLE_PROJECTS,
} from '../../tests/support/sampleRecords';

const goalCosts = [
  ...SAMPLE_QUESTS.flatMap((quest) => quest.requiredItems),
  ...SAMPLE_STATIONS.flatMap((station) => station.levels).flatMap((level) => level.cost),
  ...SAMPLE_PROJECTS.filter(isProjectOpen)
    .flatMap((project) => project.phases)
    .flatMap((phase) => phase.cost),
];

function isProjectOpen({ endsAt }: Project): boolean {
  return endsAt === undefined || Date.parse(endsAt) > NOW_MS;
}

function computeRecycleValue(item: Item): number {
  return sumBy(
    item.recycle,
    ({ itemId, quantity }) => quantity * (getRecord(SAMPLE_ITEMS, itemId).sellValue ?? 0),
  );
}

function computeInitialLabel(item: Item): string {
  if (getItemIds(goalCosts).includes(item.id)) {
    return 'keep';
  }
  return computeRecycleValue(item) > 1.1 * (item.sellValue ?? 0) ? 'scrap' : 'sell';
}

describe('economy', () => {
  it.each(['keep', 'sell', 'scrap'])('labels at least 100 items %s on a fresh install', (label) => {
    expect(countBy(SAMPLE_ITEMS, computeInitialLabel)[label]).toBeGreaterThanOrEqual(100);
  });

  it('links more items to Scrap Metal than to any other item', () => {
    const linkCounts = countBy(
      SAMPLE_ITEMS.flatMap((item) => [...new Set(listLinkedItemIds(item))]),
    );

    expect(linkCounts.scrap_metal).toBe(Math.max(...Object.values(linkCounts)));
  });

  it.each([
    ['mongrel_i', ['mongrel_ii']],
    ['mongrel_iii', ['mongrel_iv']],
    ['mongrel_iv', []],
  ])('upgrades %s to %j', (itemId, expectedIds) => {
    const { upgrades } = getRecord(SAMPLE_ITEMS, itemId);

    expect(upgrades.map((upgrade) => upgrade.toItemId)).toEqual(expectedIds);
  });
});

describe('acceptance fixtures', () => {
  it('requires 4 Bench Vises for Armory level 1', () => {
    expect(getRecord(SAMPLE_STATIONS, 'armory').levels[0]?.cost).toContainEqual({
      itemId: 'bench_vise',
      quantity: 4,
    });
  });

  it('requires Bench Vise for only one goal', () => {
    expect(goalCosts.filter(({ itemId }) => itemId === 'bench_vise')).toHaveLength(1);
  });

  it.each(['bench_vise', 'broken_radio'])('references %s from no other item', (itemId) => {
    expect(SAMPLE_ITEMS.flatMap(listLinkedItemIds)).not.toContain(itemId);
  });

  it('requires Broken Radio for no goal', () => {
    expect(getItemIds(goalCosts)).not.toContain('broken_radio');
  });

  it('sells Broken Radio for 100', () => {
    expect(getRecord(SAMPLE_ITEMS, 'broken_radio').sellValue).toBe(100);
  });

  it('recycles Broken Radio for 150', () => {
    expect(computeRecycleValue(getRecord(SAMPLE_ITEMS, 'broken_radio'))).toBe(150);
  });

  it('requires 3 Copper Wire for First Light', () => {
    expect(getRecord(SAMPLE_QUESTS, 'first_light').requiredItems).toEqual([
      { itemId: 'copper_wire', quantity: 3 },
    ]);
  });

  it.each([
    ['first_light', []],
    ['signal_and_noise', ['first_light']],
  ])('gives %s the prerequisites %j', (questId, expectedIds) => {
    expect(getRecord(SAMPLE_QUESTS, questId).prerequisiteIds).toEqual(expectedIds);
  });

  it('crafts Gear Assembly from Scrap Metal and Axle Grease', () => {
    const { recipe } = getRecord(SAMPLE_ITEMS, 'gear_assembly');

    expect(getItemIds(recipe?.ingredients ?? [])).toEqual(['scrap_metal', 'axle_grease']);
  });
});
