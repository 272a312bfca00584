import memoize from 'lodash/memoize';

import type { MapPoint } from '@/types/map';

import type { DatasetDefinition } from './datasets';

/** The cache stores these kinds by index, so new entries go at the end. */
const INDEXED_KINDS = [
  'container',
  'locker',
  'raider_cache',
  'arc_probe',
  'arc_courier',
  'dig_spot',
  'candleberries',
  'great_mullein',
  'snow_pile',
  'ammo_crate',
  'wasp_husk',
  'field_crate',
  'weapon_case',
  'breachable_container',
  'hurricane_cache',
  'quest_spot',
];

/** `details` holds the optional fields, and `type` unless it is `loot`. */
type PointTuple = [
  id: string,
  x: number,
  y: number,
  kindOrIndex: string | number,
  details?: Partial<MapPoint>,
];

function encodePoint({ id, x, y, kind, type, ...optionalFields }: MapPoint): PointTuple {
  const kindIndex = INDEXED_KINDS.indexOf(kind);
  const kindOrIndex = kindIndex === -1 ? kind : kindIndex;
  const details = type === 'loot' ? optionalFields : { type, ...optionalFields };
  const hasDetails = Object.values(details).some((value) => value !== undefined);
  return hasDetails ? [id, x, y, kindOrIndex, details] : [id, x, y, kindOrIndex];
}

function decodePoint([id, x, y, kindOrIndex, details]: PointTuple): MapPoint {
  const kind = typeof kindOrIndex === 'string' ? kindOrIndex : INDEXED_KINDS[kindOrIndex];
  if (!kind) throw new Error(`Cached point "${id}" has the unknown kind index ${kindOrIndex}`);
  return { id, x, y, type: 'loot', kind, ...details };
}

/** Returns the dataset of the points of `mapId`; the same object on every call. */
export const getMapPointsDataset = memoize((mapId: string): DatasetDefinition<MapPoint> => ({
  name: `mapPoints/${mapId}`,
  sourceId: 'metaforge',
  fetchDataset: (source) => source.fetchMapPoints(mapId),
  codec: { encodeRecord: encodePoint, decodeRecord: decodePoint },
}));
