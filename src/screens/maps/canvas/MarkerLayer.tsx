import { type ReactNode, useMemo } from 'react';

import { isOnFloor } from '@/domain/maps/floors';
import { listMarkedPoints } from '@/domain/maps/focus';
import { createMarkerQuery } from '@/domain/maps/markerLayout';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { PanZoom } from '@/hooks/usePanZoom';
import type { Bounds } from '@/types/geometry';
import type { GameMap, MapPoint } from '@/types/map';

import type { MapFocusState } from '../useMapFocus';
import { AreaLabel } from './AreaLabel';
import { ClusterMarker } from './ClusterMarker';
import { PointMarker } from './PointMarker';
import { RouteLayer } from './RouteLayer';

/** Area names appear from this multiple of the scale of the first view. */
const LABEL_ZOOM_FACTOR = 1.25;
/** From this scale on, the area names within the tiles are legible and replace the labels. */
const MIN_EMBEDDED_LABEL_SCALE = 0.25;

type MarkerLayerProps = {
  map: GameMap;
  points: readonly MapPoint[];
  viewport: { bounds: Bounds; scale: number };
  panZoom: PanZoom;
  focusState: MapFocusState;
};

export function MarkerLayer({
  map,
  points,
  viewport,
  panZoom: { scale, minScale },
  focusState,
}: MarkerLayerProps): ReactNode {
  const { getPointTitle } = useMapPointText();
  const { focus, floorId, selectPoint, selectCluster } = focusState;
  const { group, selection } = focus;
  const queryMarkers = useMemo(
    () =>
      createMarkerQuery({
        points: listMarkedPoints(points, group, floorId),
        areas: map.areas.filter((area) => isOnFloor(area, floorId)),
        playableBounds: map.bounds,
        minLabelScale: minScale * LABEL_ZOOM_FACTOR,
      }),
    [points, group, map, floorId, minScale],
  );
  const { clusters, extracts, areas } = queryMarkers(viewport.bounds, viewport.scale);
  const hasLabels = !map.hasEmbeddedLabels || viewport.scale < MIN_EMBEDDED_LABEL_SCALE;
  const selectedPoint = selection?.kind === 'point' ? selection.point : undefined;

  function renderPoint(point: MapPoint, isSelected = false): ReactNode {
    if (!isSelected && point.id === selectedPoint?.id) return null;
    return (
      <PointMarker
        key={point.id}
        point={point}
        title={getPointTitle(point)}
        isSelected={isSelected}
        scale={scale}
        onPress={selectPoint}
      />
    );
  }

  const extractMarkers = extracts.map((extract) => renderPoint(extract));
  return (
    <>
      {hasLabels &&
        areas.map((area) => <AreaLabel key={`${area.name}/${area.x}`} area={area} scale={scale} />)}
      {/* Extracts are drawn below the points of a group, and above any other point. */}
      {group && extractMarkers}
      {clusters.map((cluster) =>
        cluster.points.length === 1 ? (
          renderPoint(cluster.seed)
        ) : (
          <ClusterMarker
            key={cluster.seed.id}
            cluster={cluster}
            scale={scale}
            onPress={selectCluster}
          />
        ),
      )}
      {!group && extractMarkers}
      {group?.isRoute && <RouteLayer stops={group.points} scale={scale} onPress={selectPoint} />}
      {selectedPoint && renderPoint(selectedPoint, true)}
    </>
  );
}
