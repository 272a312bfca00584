import type { Bounds, Point, Size } from './geometry';
import type { LocalizedText } from './language';

/** A named area, positioned at its centre in map pixels. */
export type MapArea = Point & {
  name: string;
  lootZones: string[];
  /** Absent when the area is on every floor. */
  floorId?: string;
};

export type MapFloor = {
  id: string;
  /** One URL template per zoom level, coarsest first. `{x}` is the column and `{y}` the row. */
  tileUrlTemplates: string[];
};

export type GameMap = {
  id: string;
  name: LocalizedText;
  /** The playable area, in map pixels. */
  bounds: Bounds;
  areas: MapArea[];
  /** The size of the image at the finest zoom level, which defines map pixels. */
  size: Size;
  /** The side of a full tile. Tiles in the last column and row are cropped to the image. */
  tileSizePx: number;
  /** True when the tiles contain the names of the areas. */
  hasEmbeddedLabels?: boolean;
  /** Top floor first. */
  floors: MapFloor[];
  /** English names of the map conditions, such as `Night Raid`. */
  conditions: string[];
};

export const MAP_POINT_TYPES = ['loot', 'enemy', 'extract', 'quest', 'spawn', 'landmark'] as const;

export type MapPointType = (typeof MAP_POINT_TYPES)[number];

/** A marker, positioned in map pixels. */
export type MapPoint = Point & {
  id: string;
  type: MapPointType;
  /** The finer class within `type`, such as `weapon_case`. */
  kind: string;
  /** English free text from the source's contributors. */
  label?: string;
  enemyId?: string;
  questSlug?: string;
  /** The item that is gathered at this point. */
  itemId?: string;
  /** Absent when the point is on every floor. */
  floorId?: string;
  isUnderground?: boolean;
  isBehindLockedDoor?: boolean;
  /** The map conditions under which the point exists. Absent when it exists in an ordinary raid. */
  conditions?: string[];
};

/** The game record that a point stands for. */
export type PointSubject = Pick<MapPoint, 'enemyId' | 'questSlug' | 'itemId'>;

export type MapFilter = { hiddenTypes: MapPointType[]; hiddenKinds: string[] };

/** Points that are shown instead of the filtered ones, whatever their layer or condition. */
export type PointGroup = {
  title: string;
  points: readonly MapPoint[];
  subject?: PointSubject;
  isRoute?: boolean;
};

export type MapSelection =
  | { kind: 'point'; point: MapPoint }
  | { kind: 'area'; area: MapArea }
  /** The marker is on the first of `points`. */
  | { kind: 'cluster'; points: readonly MapPoint[] };

/** What a map view is directed at. Its sheet describes `selection`, or else `group`. */
export type MapFocus = { group?: PointGroup; selection?: MapSelection };
