import unionBy from 'lodash/unionBy';
import { type ReactNode, useMemo } from 'react';

import { isOnFloor } from '@/domain/maps/floors';
import { createMarkerQuery } from '@/domain/maps/markerLayout';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { PanZoom } from '@/hooks/usePanZoom';
import type { Bounds } from '@/types/geometry';
import type { GameMap, MapPoint, PointGroup } from '@/types/map';

import type { MapFocusState } from '../useMapFocus';
import { AreaLabel } from './AreaLabel';
import { ClusterMarker } from './ClusterMarker';
import { PointMarker } from './PointMarker';
import { RouteLayer } from './RouteLayer';

/** Area names appear from this multiple of the scale of the first view. */
const LABEL_ZOOM_FACTOR = 1.25;

/** A group replaces every layer but the extracts. A route has its own markers. */
function listMarkedPoints(points: readonly MapPoint[], group?: PointGroup): readonly MapPoint[] {
  if (!group || group.points.length === 0) return points;
  if (group.isRoute) return [];
  const extracts = points.filter(({ type }) => type === 'extract');
  return unionBy(group.points, extracts, 'id');
}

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
        points: listMarkedPoints(points, group),
        areas: map.areas.filter((area) => isOnFloor(area, floorId)),
        playableBounds: map.bounds,
        minLabelScale: minScale * LABEL_ZOOM_FACTOR,
      }),
    [points, group, map, floorId, minScale],
  );
  const { clusters, extracts, areas } = queryMarkers(viewport.bounds, viewport.scale);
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

  return (
    <>
      {areas.map((area) => (
        <AreaLabel key={`${area.name}/${area.x}`} area={area} scale={scale} />
      ))}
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
      {extracts.map((extract) => renderPoint(extract))}
      {group?.isRoute && <RouteLayer stops={group.points} scale={scale} onPress={selectPoint} />}
      {selectedPoint && renderPoint(selectedPoint, true)}
    </>
  );
}
