import uniqBy from 'lodash/uniqBy';
import type { ReactNode } from 'react';

import { findArea } from '@/domain/maps/areas';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap, MapPoint, PointGroup } from '@/types/map';

import { getPointStyle, type PointStyle, ROUTE_STYLE } from '../pointStyles';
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
  group: { title, points, subject, isRoute },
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

  function getHeaderProps(): PointStyle & { subtitle: string } {
    if (!firstPoint)
      return { icon: 'map-marker-off', color: 'warning', subtitle: t('maps.focus.none') };
    if (isRoute) return { ...ROUTE_STYLE, subtitle: t('maps.stopCount', { count }) };
    return { ...getPointStyle(firstPoint), subtitle: t('maps.pointCount', { count }) };
  }

  return (
    <>
      <DetailsHeader {...getHeaderProps()} title={title} onClose={onClose} />
      {count > 0 && count <= MAX_LISTED_POINT_COUNT && (
        <PointChips
          points={isRoute ? points : uniqBy(points, getLocationName)}
          getLabel={isRoute ? getStopLabel : getLocationName}
          onSelectPoint={onSelectPoint}
        />
      )}
      {subject && <PointLink subject={subject} />}
    </>
  );
}
