import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPreview } from '@/components/maps/MapPreview';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { NoticeCard } from '@/components/ui/NoticeCard';
import { Touchable } from '@/components/ui/Touchable';
import type { MapSources } from '@/domain/farming/mapRanking';
import type { SourcePoints } from '@/domain/farming/sourcePoints';
import { planRoute } from '@/domain/farming/route';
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
  return (
    <ListGroup>
      <Touchable
        aria-label={t('farming.route.open')}
        onPress={() => openScreen('MapView', routeParams)}
      >
        <MapPreview map={map} stops={points} className="h-56" />
        <View className="absolute right-2.5 top-2.5 rounded-full bg-background/70 p-1.5">
          <Icon name="arrow-expand" size={16} />
        </View>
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
    </ListGroup>
  );
}
