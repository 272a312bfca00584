import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { COLORS } from '@/constants/theme';
import { getFloor } from '@/domain/maps/floors';
import { getBoundsCenter, getEnclosingBounds, getFittingScale } from '@/domain/maps/geometry';
import { ROUTE_STOP_SIZE } from '@/domain/maps/markerSizes';
import { getPreviewBounds } from '@/domain/maps/preview';
import { layOutStopBadges } from '@/domain/maps/routeLayout';
import { listTilePyramid, selectTileZoom } from '@/domain/maps/tiles';
import type { Bounds, Size } from '@/types/geometry';
import type { GameMap, MapPoint } from '@/types/map';

import { RouteStopBadge } from './RouteStopBadge';
import { TileImage } from './TileImage';
import { Icon } from '../ui/Icon';

const MAX_SCALE = 0.8;
const MAX_ICON_SIZE = 40;

export type MapPreviewContentProps = {
  map: GameMap;
  size: Size;
  /** Fully visible. The default encloses `stops`, or else is the playable area. */
  bounds?: Bounds;
  /** Numbered from 1 and joined by a line. The floor of the first stop is shown. */
  stops?: readonly MapPoint[];
};

export function MapPreviewContent({
  map,
  size,
  bounds,
  stops = [],
}: MapPreviewContentProps): ReactNode {
  const hasRoute = stops.length > 0;
  const fittedBounds = bounds ?? (hasRoute ? getEnclosingBounds(stops) : map.bounds);
  const padding = hasRoute ? ROUTE_STOP_SIZE : 0;
  const innerSize = { width: size.width - 2 * padding, height: size.height - 2 * padding };
  const scale = Math.min(getFittingScale(fittedBounds, innerSize), MAX_SCALE);
  const viewSize = { width: size.width / scale, height: size.height / scale };
  const visibleBounds = getPreviewBounds(getBoundsCenter(fittedBounds), viewSize, map.size);
  const [minX, minY] = visibleBounds;

  const floor = getFloor(map, stops[0]?.floorId);
  const tiles = listTilePyramid(map, floor, selectTileZoom(floor, scale), visibleBounds);
  const positions = layOutStopBadges(stops, scale).map(({ x, y }) => ({
    x: (x - minX) * scale,
    y: (y - minY) * scale,
  }));
  const lineProps = {
    points: positions.map(({ x, y }) => `${x},${y}`).join(' '),
    fill: 'none',
    strokeLinejoin: 'round',
  } as const;

  return (
    <View className="flex-1 items-center justify-center">
      {!hasRoute && (
        <Icon name="map-outline" size={Math.min(MAX_ICON_SIZE, size.height / 2)} color="selected" />
      )}
      <View
        className="absolute"
        style={{ left: Math.round(-minX * scale), top: Math.round(-minY * scale) }}
      >
        {tiles.map((tile) => (
          <TileImage key={tile.url} tile={tile} scale={scale} />
        ))}
      </View>
      {hasRoute && (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Polyline {...lineProps} stroke={COLORS.background} strokeWidth={5} />
          <Polyline {...lineProps} stroke={COLORS.foreground} strokeWidth={3} />
        </Svg>
      )}
      {positions.map(({ x, y }, index) => (
        <View
          key={index}
          className="absolute"
          style={{ left: x - ROUTE_STOP_SIZE / 2, top: y - ROUTE_STOP_SIZE / 2 }}
        >
          <RouteStopBadge stopNumber={index + 1} isExtract={stops[index]?.type === 'extract'} />
        </View>
      ))}
    </View>
  );
}
