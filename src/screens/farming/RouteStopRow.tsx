import type { ReactNode } from 'react';

import { RouteStopBadge } from '@/components/maps/RouteStopBadge';
import { ListRow } from '@/components/ui/ListRow';
import type { RouteStop } from '@/domain/farming/routeStops';
import { findArea } from '@/domain/maps/areas';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { GameMap } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

const COUNT_KEYS = {
  quest: 'farming.route.questPoints',
  item: 'farming.reasons.itemPoints',
  area: 'farming.route.containers',
  enemy: 'farming.reasons.enemyPoints',
} as const;

type RouteStopRowProps = { map: GameMap; stop: RouteStop; stopNumber: number; onPress(): void };

export function RouteStopRow({ map, stop, stopNumber, onPress }: RouteStopRowProps): ReactNode {
  const { t } = useLocale();
  const { getPointTitle } = useMapPointText();
  const { kind, point, pointCount } = stop;
  const leading = <RouteStopBadge stopNumber={stopNumber} isExtract={kind === 'extract'} />;

  if (kind === 'extract') {
    return (
      <ListRow
        title={getPointTitle(point)}
        subtitle={t('farming.route.extract')}
        leading={leading}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={stop.areaName ?? findArea(map, point)?.name ?? getPointTitle(point)}
      subtitle={joinDetails(
        t(COUNT_KEYS[kind], { count: pointCount }),
        point.isBehindLockedDoor && t('maps.behindLockedDoor'),
      )}
      leading={leading}
      onPress={onPress}
    />
  );
}
