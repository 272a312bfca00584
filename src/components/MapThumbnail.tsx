import type { ReactNode } from 'react';

import { getBoundsCenter } from '@/domain/maps/geometry';
import type { Bounds } from '@/types/geometry';
import type { GameMap } from '@/types/map';

import { MapPreview } from './maps/MapPreview';

const VISIBLE_WIDTH_FRACTION = 0.6;

type MapThumbnailProps = { map: GameMap; className: string };

/** The centre of `map`, scaled to the width of the view so that it leaves no empty margin. */
export function MapThumbnail({ map, className }: MapThumbnailProps): ReactNode {
  const [minX, , maxX] = map.bounds;
  const { x, y } = getBoundsCenter(map.bounds);
  const halfWidth = ((maxX - minX) * VISIBLE_WIDTH_FRACTION) / 2;
  const centerRow: Bounds = [x - halfWidth, y, x + halfWidth, y + 1];
  return <MapPreview map={map} bounds={centerRow} className={className} />;
}
