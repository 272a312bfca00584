import type { Bounds, Point } from './geometry';
import type { LocalizedText } from './language';

/** A named area, positioned at its centre in map pixels. */
export type MapArea = Point & { name: string; lootZones: string[] };

export type GameMap = {
  id: string;
  name: LocalizedText;
  /** The playable area, in map pixels. */
  bounds: Bounds;
  areas: MapArea[];
};

export type MapPointType = 'loot' | 'enemy' | 'extract' | 'quest' | 'spawn';

/** A marker, positioned in map pixels. */
export type MapPoint = Point & {
  id: string;
  type: MapPointType;
  /** The finer class within `type`, such as `weapon_case`. */
  kind: string;
  label?: string;
  enemyId?: string;
  questSlug?: string;
  /** The item that is gathered at this point. */
  itemId?: string;
};
