import type { ReactNode } from 'react';

import type { MapTile } from '@/domain/maps/tiles';
import { useNetworkStore } from '@/stores/networkStore';

import { Picture } from '../ui/Picture';

type TileImageProps = {
  tile: MapTile;
  /** Layout points per map pixel. */
  scale: number;
};

export function TileImage({ tile, scale }: TileImageProps): ReactNode {
  const isOnline = useNetworkStore((network) => network.isOnline);
  // Adjacent tiles round their common edge to the same value, which leaves no seam.
  const [left = 0, top = 0, right = 0, bottom = 0] = tile.bounds.map((edge) =>
    Math.round(edge * scale),
  );
  return (
    <Picture
      // A reconnect remounts the picture, which retries a tile that failed offline.
      key={String(isOnline)}
      testID="map-tile"
      url={tile.url}
      fallback={null}
      contentFit="fill"
      style={{ position: 'absolute', left, top, width: right - left, height: bottom - top }}
    />
  );
}
