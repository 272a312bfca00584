import times from 'lodash/times';

import type { MapPoint } from '@/types/map';

import { type AreaLayout, type AreaStyle, listStructures, type MapLayout } from './mapLayouts';
import { createRandom, type Random } from './mapRandom';

type PointFields = Omit<MapPoint, 'id'>;

const AREA_RADIUS = 170;

const BUILDING_KINDS = ['container', 'container', 'locker', 'locker', 'ammo_crate'];
const OUTDOOR_KINDS = ['raider_cache', 'bag', 'basket'];

/** The number of containers in an area, and the kinds to draw from; a repeated kind is likelier. */
const CONTAINERS: Record<AreaStyle, [count: number, kinds: string[]]> = {
  campus: [26, [...BUILDING_KINDS, 'med_crate', 'weapon_case', 'security_breach']],
  craters: [7, ['arc_probe', 'arc_courier', 'arc_husk']],
  dishes: [12, [...BUILDING_KINDS, 'breachable_container']],
  fields: [4, OUTDOOR_KINDS],
  halls: [32, [...BUILDING_KINDS, 'utility_crate', 'weapon_case']],
  houses: [38, [...BUILDING_KINDS, 'suitcase', 'bag', 'med_crate']],
  meadow: [3, OUTDOOR_KINDS],
  outpost: [8, [...BUILDING_KINDS, 'raider_cache', 'weapon_case']],
  panels: [10, ['container', 'utility_crate']],
  pit: [9, ['field_crate', 'raider_cache', 'utility_crate']],
  tanks: [16, [...BUILDING_KINDS, 'field_crate']],
  yard: [24, ['container', 'breachable_container', 'car', 'weapon_case']],
};

function listContainers(area: AreaLayout, random: Random): PointFields[] {
  const structures = listStructures(area);
  const [count, kinds] = CONTAINERS[area.style];
  return times(count, () => {
    const structure = random.pickValue(structures);
    const position = random.getPosition(structure, Math.min(structure.width, structure.height) / 2);
    return { ...position, type: 'loot', kind: random.pickValue(kinds) };
  });
}

function listPlants(layout: MapLayout, area: AreaLayout, random: Random): PointFields[] {
  const itemIds = area.lootZones.includes('Nature')
    ? layout.plantItemIds.flatMap((itemId) => [itemId, itemId])
    : times(2, () => random.pickValue(layout.plantItemIds));
  return itemIds.map((itemId) => ({
    ...random.getPosition(area, AREA_RADIUS),
    type: 'loot',
    kind: itemId,
    itemId,
  }));
}

function listEnemies(layout: MapLayout, area: AreaLayout, random: Random): PointFields[] {
  const areaIndex = layout.areas.indexOf(area);
  const enemyIds = layout.enemyIds.filter((_, index) => (index + areaIndex) % 4 === 0);
  if (layout.boss?.areaName === area.name) enemyIds.push(layout.boss.enemyId);
  return enemyIds.map((enemyId) => ({
    ...random.getPosition(area, AREA_RADIUS),
    type: 'enemy',
    kind: enemyId,
    enemyId,
  }));
}

function listAreaPoints(layout: MapLayout, area: AreaLayout): PointFields[] {
  const random = createRandom(`${layout.id}/${area.name}`);
  const questSpots = area.questIds.map((questId): PointFields => ({
    ...random.getPosition(area, AREA_RADIUS * 0.7),
    type: 'quest',
    kind: 'quest_spot',
    questSlug: questId.replaceAll('_', '-'),
  }));
  const conditionalCaches = layout.conditions.map((condition): PointFields => ({
    ...random.getPosition(area, AREA_RADIUS),
    type: 'loot',
    kind: 'combat_supplies',
    conditions: [condition],
  }));
  const points: PointFields[] = [
    ...listContainers(area, random),
    ...listPlants(layout, area, random),
    ...listEnemies(layout, area, random),
    ...questSpots,
    ...conditionalCaches,
    { ...random.getPosition(area, AREA_RADIUS), type: 'spawn', kind: 'player_spawn' },
  ];
  return points.map((point) => ({ ...point, floorId: area.floorId }));
}

/** Returns the points of `layout`, which are the same on every call. */
export function generateMapPoints(layout: MapLayout): MapPoint[] {
  const extracts = layout.extracts.map((extract): PointFields => ({ ...extract, type: 'extract' }));
  const areaPoints = layout.areas.flatMap((area) => listAreaPoints(layout, area));
  return [...extracts, ...areaPoints].map((point, index) => ({ ...point, id: `p${index + 1}` }));
}
