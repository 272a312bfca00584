import { type ReactNode, useMemo } from 'react';

import type { Cluster } from '@/domain/maps/clusters';
import { createMarkerQuery } from '@/domain/maps/markerLayout';
import { applySelection } from '@/domain/maps/selectionLayout';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { Bounds } from '@/types/geometry';
import type { GameMap, MapPoint } from '@/types/map';

import type { MapCamera } from '../useMapCamera';
import type { MapFocusState } from '../useMapFocus';
import { AreaLabel } from './AreaLabel';
import { ClusterMarker } from './ClusterMarker';
import { PointMarker } from './PointMarker';
import { RouteSegment } from './RouteSegment';
import { RouteStopMarker } from './RouteStopMarker';

/** From this scale on, the area names within the tiles are legible and replace the labels. */
const MIN_EMBEDDED_LABEL_SCALE = 0.25;

type MarkerLayerProps = {
  map: GameMap;
  points: readonly MapPoint[];
  viewport: { bounds: Bounds; scale: number };
  camera: MapCamera;
  focusState: MapFocusState;
};

export function MarkerLayer({
  map,
  points,
  viewport,
  camera: { panZoom, overviewScale },
  focusState,
}: MarkerLayerProps): ReactNode {
  const { scale } = panZoom;
  const { getPointTitle } = useMapPointText();
  const { focus, floorId, selectPoint, selectCluster } = focusState;
  const { group, selection } = focus;
  const queryMarkers = useMemo(
    () => createMarkerQuery({ map, floorId, points, group, overviewScale }),
    [map, floorId, points, group, overviewScale],
  );
  const layout = queryMarkers(viewport.bounds, viewport.scale);
  const { clusters, labels, stopBadges } = applySelection(layout, selection, viewport.scale);
  const hasLabels = !map.hasEmbeddedLabels || viewport.scale < MIN_EMBEDDED_LABEL_SCALE;
  const selectedPoint = selection?.kind === 'point' ? selection.point : undefined;
  const selectedSeed = selection?.kind === 'cluster' ? selection.points[0] : undefined;
  const selectedArea = selection?.kind === 'area' ? selection.area : undefined;

  function renderPoint(point: MapPoint): ReactNode {
    return (
      <PointMarker
        key={point.id}
        point={point}
        title={getPointTitle(point)}
        isSelected={point === selectedPoint}
        scale={scale}
        onPress={selectPoint}
      />
    );
  }

  function renderCluster(cluster: Cluster): ReactNode {
    if (cluster.points.length === 1) return renderPoint(cluster.seed);
    return (
      <ClusterMarker
        key={cluster.seed.id}
        cluster={cluster}
        isSelected={cluster.seed === selectedSeed}
        scale={scale}
        onPress={selectCluster}
      />
    );
  }

  return (
    <>
      {layout.stopBadges.map((start, index) => {
        const end = layout.stopBadges[index + 1];
        return end && <RouteSegment key={start.stop.id} start={start} end={end} scale={scale} />;
      })}
      {hasLabels &&
        labels.map((label) => (
          <AreaLabel
            key={`${label.area.name}/${label.area.x}`}
            label={label}
            isSelected={label.area === selectedArea}
            scale={scale}
          />
        ))}
      {clusters.map(renderCluster)}
      {stopBadges.map((badge) => (
        <RouteStopMarker
          key={badge.stop.id}
          badge={badge}
          title={getPointTitle(badge.stop)}
          scale={scale}
          onPress={selectPoint}
        />
      ))}
      {selectedPoint && renderPoint(selectedPoint)}
    </>
  );
}
