import type { MapPoint } from '@/types/map';

type MarkerClass = Pick<MapPoint, 'type' | 'kind' | 'enemyId' | 'questSlug' | 'itemId'>;

/** Canonical enemy ids, item ids, quest slugs and kinds, by MetaForge's subcategory. */
const SUBCATEGORY_ALIASES = new Map([
  ['assessor', 'arc-assessor'],
  ['lemons', 'lemon'],
  ['olive', 'olives'],
  ['esr-analyzer', 'a-reveal-in-ruins'],
  ['off-the-raider', 'off-the-radar'],
  ['base_container', 'container'],
  ['electrical_container', 'container'],
  ['industrial_container', 'container'],
  ['bird', 'bird_nest'],
]);

const EXTRACT_KINDS = new Set(['extraction', 'hatch', 'metro_station']);

/** The kinds in the categories `locations` and `events` that yield items. */
const LOOT_KINDS = new Set([
  'bird_nest',
  'breach_room',
  'bunker',
  'carrier_hatch',
  'dig_spot',
  'drop_in_loot',
  'emperor_payload',
  'field_crate',
  'field_depot',
  'frigate_cargo',
  'locked_gate_key',
  'locked_room',
  'raider_camp',
  'ship_model',
  'snow_pile',
  'supply_station',
]);

/** Returns the type and kind of a MetaForge marker, with the id of the record that it stands for. */
export function classifyMarker(category: string, subcategory: string): MarkerClass {
  const slug = SUBCATEGORY_ALIASES.get(subcategory) ?? subcategory;
  const kind = slug.replaceAll('-', '_');

  if (category === 'quests') return { type: 'quest', kind: 'quest_spot', questSlug: slug };
  if (category === 'arc' || kind === 'arc_assessor') return { type: 'enemy', kind, enemyId: slug };
  if (category === 'nature') return { type: 'loot', kind, itemId: kind };
  if (category === 'containers' || LOOT_KINDS.has(kind)) return { type: 'loot', kind };
  if (EXTRACT_KINDS.has(kind)) return { type: 'extract', kind };
  // The Harvester has no record in the enemies dataset.
  if (kind === 'harvester') return { type: 'enemy', kind };
  return { type: kind === 'player_spawn' ? 'spawn' : 'landmark', kind };
}
