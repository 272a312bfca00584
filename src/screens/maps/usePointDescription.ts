import { findArea } from '@/domain/maps/areas';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap, MapPoint } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

/** Returns a function that gives the kind, area and floor of a point, for the line below `title`. */
export function usePointDescription(map: GameMap): (point: MapPoint, title: string) => string {
  const { t, translateTerm } = useLocale();
  const { getKindName } = useMapPointText();
  return (point, title) => {
    const kindName = getKindName(point);
    return joinDetails(
      kindName === title ? t(`maps.types.${point.type}`) : kindName,
      findArea(map, point)?.name,
      point.floorId && translateTerm('maps.floors', point.floorId),
      point.isUnderground && t('maps.underground'),
    );
  };
}
