import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPreview } from '@/components/maps/MapPreview';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Touchable } from '@/components/ui/Touchable';
import type { MapSources } from '@/domain/farming/mapRanking';
import { planRoute } from '@/domain/farming/route';
import type { SourcePoints } from '@/domain/farming/sourcePoints';
import { getRouteAspectRatio } from '@/domain/maps/preview';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { RouteStopRow } from './RouteStopRow';

type RouteCardProps = { sources: MapSources; sourcePoints: SourcePoints };

export function RouteCard({ sources, sourcePoints }: RouteCardProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const { map } = sources;
  const stops = planRoute(sources, sourcePoints);
  if (stops.length === 0) {
    return <NoticeCard icon="map-marker-off-outline" message={t('farming.route.unavailable')} />;
  }

  const points = stops.map(({ point }) => point);
  const routeParams = { mapId: map.id, routePointIds: points.map(({ id }) => id).join(',') };
  const openRoute = (): void => openScreen('MapView', routeParams);
  return (
    <ListGroup>
      <Touchable
        aria-label={t('common.showOnMap')}
        onPress={openRoute}
        style={{ aspectRatio: getRouteAspectRatio(points, map.size) }}
      >
        <MapPreview map={map} stops={points} className="flex-1" />
      </Touchable>
      {stops.map((stop, stopIndex) => (
        <RouteStopRow
          key={stop.point.id}
          map={map}
          stop={stop}
          stopNumber={stopIndex + 1}
          onPress={() => openScreen('MapView', { ...routeParams, pointId: stop.point.id })}
        />
      ))}
      <View className="p-3">
        <Button label={t('farming.route.open')} icon="map-marker-path" onPress={openRoute} />
      </View>
    </ListGroup>
  );
}
