import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { listNearbyPoints } from '@/domain/maps/pointGroups';
import { normalizeText } from '@/domain/search/normalizeText';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap, MapPoint } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { getPointStyle } from '../pointStyles';
import { usePointDescription } from '../usePointDescription';
import { AddMapNoteButton } from './AddMapNoteButton';
import { DetailsHeader } from './DetailsHeader';
import { PointChips } from './PointChips';
import { PointLink } from './PointLink';

type PointDetailsProps = {
  map: GameMap;
  point: MapPoint;
  /** The candidates for "Nearby". */
  points: readonly MapPoint[];
  onSelectPoint(point: MapPoint): void;
  onClose(): void;
};

export function PointDetails({
  map,
  point,
  points,
  onSelectPoint,
  onClose,
}: PointDetailsProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const { getPointTitle } = useMapPointText();
  const describePoint = usePointDescription(map);
  const title = getPointTitle(point);
  const hasDistinctLabel = normalizeText(point.label ?? title) !== normalizeText(title);
  const conditionNames = (point.conditions ?? []).map((name) =>
    translateTerm('maps.conditions', name),
  );
  const nearbyPoints = listNearbyPoints(points, point);

  return (
    <>
      <DetailsHeader
        {...getPointStyle(point)}
        title={title}
        subtitle={describePoint(point, title)}
        onClose={onClose}
      />
      {hasDistinctLabel && <Text className="px-1">{upperFirst(point.label)}</Text>}
      {point.isBehindLockedDoor && (
        <Chip
          icon="lock"
          color="warning"
          label={t('maps.behindLockedDoor')}
          className="self-start"
        />
      )}
      {conditionNames.length > 0 && (
        <Chip
          icon="weather-partly-cloudy"
          color="planner"
          label={t('maps.onlyDuring', { conditions: joinDetails(...conditionNames) })}
          className="max-w-full self-start"
        />
      )}
      <PointLink subject={point} />
      {nearbyPoints.length > 0 && (
        <View className="gap-1 pt-2">
          <Text variant="section" role="heading" className="px-1">
            {t('maps.nearby')}
          </Text>
          <PointChips
            points={nearbyPoints}
            getLabel={getPointTitle}
            onSelectPoint={onSelectPoint}
          />
        </View>
      )}
      <AddMapNoteButton mapId={map.id} />
    </>
  );
}
