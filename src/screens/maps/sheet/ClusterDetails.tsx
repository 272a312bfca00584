import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { findArea } from '@/domain/maps/areas';
import { getSubjectKey, groupPoints } from '@/domain/maps/pointGroups';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap, MapPoint } from '@/types/map';

import { getPointStyle } from '../pointStyles';
import { DetailsHeader } from './DetailsHeader';

type ClusterDetailsProps = {
  map: GameMap;
  points: readonly MapPoint[];
  onSelectPoint(point: MapPoint): void;
  onClose(): void;
};

/** Lists points that are too close together for any zoom to separate. */
export function ClusterDetails({
  map,
  points,
  onSelectPoint,
  onClose,
}: ClusterDetailsProps): ReactNode {
  const { t } = useLocale();
  const { getPointTitle } = useMapPointText();
  return (
    <>
      <DetailsHeader
        icon="map-marker-multiple"
        color="foreground"
        title={t('maps.pointCount', { count: points.length })}
        subtitle={points[0] && findArea(map, points[0])?.name}
        onClose={onClose}
      />
      <View className="-mx-3">
        {groupPoints(points, getSubjectKey).map(({ key, firstPoint, points: members }) => (
          <ListRow
            key={key}
            title={getPointTitle(firstPoint)}
            subtitle={t('maps.pointCount', { count: members.length })}
            leading={<IconTile {...getPointStyle(firstPoint)} />}
            onPress={() => onSelectPoint(firstPoint)}
          />
        ))}
      </View>
    </>
  );
}
