import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TileImage } from '@/components/maps/TileImage';
import { PanZoomView } from '@/components/PanZoomView';
import { listTilePyramid, selectTileZoom } from '@/domain/maps/tiles';
import { getViewportBounds } from '@/domain/maps/viewport';
import type { GameMap, MapFloor, MapPoint } from '@/types/map';

import type { MapCamera } from '../useMapCamera';
import type { MapFocusState } from '../useMapFocus';
import { EdgeFade } from './EdgeFade';
import { MarkerLayer } from './MarkerLayer';
import { useViewportCell } from './useViewportCell';

type MapCanvasProps = {
  map: GameMap;
  floor: MapFloor;
  points: readonly MapPoint[];
  camera: MapCamera;
  focusState: MapFocusState;
  /** False while the canvas is covered, so that a screen reader cannot reach the markers. */
  hasMarkers: boolean;
};

export function MapCanvas({
  map,
  floor,
  points,
  camera,
  focusState,
  hasMarkers,
}: MapCanvasProps): ReactNode {
  const { panZoom } = camera;
  const cell = useViewportCell(camera);
  const viewport = cell &&
    panZoom.viewportSize && {
      scale: cell.scale,
      bounds: getViewportBounds(cell, panZoom.viewportSize),
    };
  const tiles = viewport
    ? listTilePyramid(map, floor, selectTileZoom(floor, viewport.scale), viewport.bounds)
    : [];

  return (
    <PanZoomView panZoom={panZoom} contentSize={map.size} panBounds={map.bounds} isDoubleTapEnabled>
      <View className="pointer-events-none absolute inset-0">
        {tiles.map((tile) => (
          <TileImage key={tile.url} tile={tile} scale={1} />
        ))}
        <EdgeFade size={map.size} />
      </View>
      {viewport && hasMarkers && (
        <MarkerLayer
          map={map}
          points={points}
          viewport={viewport}
          camera={camera}
          focusState={focusState}
        />
      )}
    </PanZoomView>
  );
}
