import type { MapPoint } from '@/types/map';

/** Frequent kinds and labels. The cache stores them by index, so new entries go at the end. */
const STRING_TABLE = [
  '',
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
  'Transformer',
  'Industrial Crate',
  'Fuse Box',
  'Server Rack',
  'Car Trunk',
  'Wall Panel',
  'Computer',
  'Shipping Container Drawer',
  'Medical Cabinet',
  'Office Desk',
  'Trash Bin',
  'Tool Trolley',
  'Suitcase',
  'Tape Drive',
  'Kitchen Cupboard',
  'Control Panel',
  'Kitchen Counter',
  'Utility Truck',
  'Generator',
];

/** An index into `STRING_TABLE`, or a string that is not in it. */
type EncodedString = number | string;

/** `details` holds the other optional fields, and `type` unless it is `loot`. */
type PointTuple = [
  id: string,
  x: number,
  y: number,
  kind: EncodedString,
  label: EncodedString,
  details?: Partial<MapPoint>,
];

function encodeString(text: string): EncodedString {
  const index = STRING_TABLE.indexOf(text);
  return index === -1 ? text : index;
}

function decodeString(encoded: EncodedString): string {
  const text = typeof encoded === 'string' ? encoded : STRING_TABLE[encoded];
  if (text === undefined) throw new Error(`STRING_TABLE has no index ${encoded}`);
  return text;
}

export function encodeMapPoint(point: MapPoint): PointTuple {
  const { id, x, y, kind, label = '', type, ...optionalFields } = point;
  const tuple: PointTuple = [id, x, y, encodeString(kind), encodeString(label)];
  const details = type === 'loot' ? optionalFields : { type, ...optionalFields };
  if (Object.values(details).some((value) => value !== undefined)) tuple.push(details);
  return tuple;
}

export function decodeMapPoint([id, x, y, kind, label, details]: PointTuple): MapPoint {
  return {
    id,
    x,
    y,
    type: 'loot',
    kind: decodeString(kind),
    label: decodeString(label) || undefined,
    ...details,
  };
}
