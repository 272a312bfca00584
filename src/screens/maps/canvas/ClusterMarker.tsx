import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { COLORS } from '@/constants/theme';
import type { Cluster } from '@/domain/maps/clusters';
import { useLocale } from '@/hooks/useLocale';
import type { MapPoint } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { TYPE_STYLES } from '../pointStyles';
import { MapAnchor } from './MapAnchor';

const MAX_DISPLAYED_COUNT = 999;

type ClusterMarkerProps = {
  cluster: Cluster;
  scale: SharedValue<number>;
  onPress(points: readonly MapPoint[]): void;
};

export function ClusterMarker({
  cluster: { seed, points, coveredPoints },
  scale,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { t } = useLocale();
  const { icon, color } = TYPE_STYLES[seed.type];
  const count = points.length;
  return (
    <MapAnchor position={seed} scale={scale}>
      <Touchable
        testID="map-marker-cluster"
        aria-label={joinDetails(t(`maps.layers.${seed.type}`), t('maps.pointCount', { count }))}
        accessibilityHint={t('maps.zoomIn')}
        onPress={() => onPress([...points, ...coveredPoints])}
        className="h-11 w-11 items-center justify-center"
      >
        <View
          className="h-[34px] min-w-[34px] items-center justify-center rounded-full border-2 bg-background/90 px-1"
          style={{ borderColor: COLORS[color] }}
        >
          {seed.type !== 'loot' && <Icon name={icon} color={color} size={11} />}
          <Text variant="micro" color={color} allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      </Touchable>
    </MapAnchor>
  );
}
