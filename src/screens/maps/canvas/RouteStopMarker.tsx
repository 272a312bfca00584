import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { RouteStopBadge } from '@/components/maps/RouteStopBadge';
import { Touchable } from '@/components/ui/Touchable';
import type { StopBadgeLayout } from '@/domain/maps/routeLayout';
import { useLocale } from '@/hooks/useLocale';
import type { MapPoint } from '@/types/map';

import { MapAnchor } from './MapAnchor';

type RouteStopMarkerProps = {
  badge: StopBadgeLayout;
  title: string;
  scale: SharedValue<number>;
  onPress(point: MapPoint): void;
};

export function RouteStopMarker({ badge, title, scale, onPress }: RouteStopMarkerProps): ReactNode {
  const { t } = useLocale();
  const { stop, stopNumber } = badge;
  return (
    <MapAnchor position={badge} scale={scale}>
      <Touchable
        testID="map-marker-stop"
        aria-label={t('maps.routeStop', { stopNumber, name: title })}
        onPress={() => onPress(stop)}
        className="h-11 w-11 items-center justify-center"
      >
        <RouteStopBadge stopNumber={stopNumber} isExtract={stop.type === 'extract'} />
      </Touchable>
    </MapAnchor>
  );
}
