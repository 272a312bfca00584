import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { findArea } from '@/domain/maps/areas';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap, MapPoint, PointGroup } from '@/types/map';

import { getPointStyle, ROUTE_STYLE } from '../pointStyles';
import { DetailsHeader } from './DetailsHeader';
import { PointChips } from './PointChips';
import { PointLink } from './PointLink';

/** A larger group is browsed on the map only. */
const MAX_LISTED_POINT_COUNT = 200;

type GroupDetailsProps = {
  map: GameMap;
  group: PointGroup;
  onSelectPoint(point: MapPoint): void;
  onClose(): void;
};

export function GroupDetails({
  map,
  group: { title, points, isRoute },
  onSelectPoint,
  onClose,
}: GroupDetailsProps): ReactNode {
  const { t } = useLocale();
  const { getPointTitle } = useMapPointText();
  const [firstPoint] = points;
  const count = points.length;

  function getLocationName(point: MapPoint): string {
    const area = point.type === 'extract' ? undefined : findArea(map, point);
    return area?.name ?? getPointTitle(point);
  }

  function getStopLabel(point: MapPoint, index: number): string {
    return t('maps.routeStop', { stopNumber: index + 1, name: getLocationName(point) });
  }

  if (!firstPoint) {
    return (
      <DetailsHeader
        icon="map-marker-off"
        color="warning"
        title={title}
        subtitle={t('maps.focus.none')}
        onClose={onClose}
      />
    );
  }
  return (
    <>
      <DetailsHeader
        {...(isRoute ? ROUTE_STYLE : getPointStyle(firstPoint))}
        title={title}
        subtitle={isRoute ? t('maps.stopCount', { count }) : t('maps.pointCount', { count })}
        onClose={onClose}
      />
      {count <= MAX_LISTED_POINT_COUNT && (
        <PointChips
          points={isRoute ? points : uniqBy(points, getLocationName)}
          getLabel={isRoute ? getStopLabel : getLocationName}
          onSelectPoint={onSelectPoint}
        />
      )}
      {!isRoute && <PointLink point={firstPoint} />}
    </>
  );
}
