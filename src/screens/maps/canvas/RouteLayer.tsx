import type { ReactNode } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { RouteStopBadge } from '@/components/maps/RouteStopBadge';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { useMapPointText } from '@/hooks/useMapPointText';
import type { MapPoint } from '@/types/map';

import { MapAnchor } from './MapAnchor';
import { RouteSegment } from './RouteSegment';

type RouteLayerProps = {
  stops: readonly MapPoint[];
  scale: SharedValue<number>;
  onPress(point: MapPoint): void;
};

export function RouteLayer({ stops, scale, onPress }: RouteLayerProps): ReactNode {
  const { t } = useLocale();
  const { getPointTitle } = useMapPointText();
  return (
    <>
      {stops.map((start, index) => {
        const end = stops[index + 1];
        return end && <RouteSegment key={start.id} start={start} end={end} scale={scale} />;
      })}
      {stops.map((stop, index) => (
        <MapAnchor key={stop.id} position={stop} scale={scale}>
          <Touchable
            testID="map-marker-stop"
            aria-label={t('maps.routeStop', { stopNumber: index + 1, name: getPointTitle(stop) })}
            onPress={() => onPress(stop)}
            className="h-11 w-11 items-center justify-center"
          >
            <RouteStopBadge stopNumber={index + 1} isExtract={stop.type === 'extract'} />
          </Touchable>
        </MapAnchor>
      ))}
    </>
  );
}
