import type { ReactNode } from 'react';

import type { MapTile } from '@/domain/maps/tiles';
import { useNetworkStore } from '@/stores/networkStore';

import { Picture } from '../ui/Picture';

/** Tiles overlap by about one image pixel, because antialiased edges that only touch show a seam. */
const OVERLAP_FACTOR = 1.003;

type TileImageProps = {
  tile: MapTile;
  /** Layout points per map pixel. */
  scale: number;
};

export function TileImage({ tile, scale }: TileImageProps): ReactNode {
  const isOnline = useNetworkStore((network) => network.isOnline);
  const [minX, minY, maxX, maxY] = tile.bounds;
  return (
    <Picture
      // A reconnect remounts the picture, which retries a tile that failed offline.
      key={String(isOnline)}
      testID="map-tile"
      url={tile.url}
      fallback={null}
      contentFit="fill"
      style={{
        position: 'absolute',
        left: minX * scale,
        top: minY * scale,
        width: (maxX - minX) * scale * OVERLAP_FACTOR,
        height: (maxY - minY) * scale * OVERLAP_FACTOR,
      }}
    />
  );
}
