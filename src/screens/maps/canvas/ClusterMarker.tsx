import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, COLORS } from '@/constants/theme';
import type { Cluster } from '@/domain/maps/clusters';
import { MARKER_SIZE } from '@/domain/maps/markerSizes';
import { useLocale } from '@/hooks/useLocale';
import type { MapPoint } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { TYPE_STYLES } from '../pointStyles';
import { MapAnchor } from './MapAnchor';

const MAX_DISPLAYED_COUNT = 999;

type ClusterMarkerProps = {
  cluster: Cluster;
  isSelected: boolean;
  scale: SharedValue<number>;
  onPress(points: readonly MapPoint[]): void;
};

export function ClusterMarker({
  cluster: { seed, points, coveredPoints },
  isSelected,
  scale,
  onPress,
}: ClusterMarkerProps): ReactNode {
  const { t } = useLocale();
  const { icon, color } = TYPE_STYLES[seed.type];
  const count = points.length;
  // A cluster of extracts is filled like a single one, so that it stands out.
  const isFilled = isSelected || seed.type === 'extract';
  const contentColor = isFilled ? 'background' : color;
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
          className="items-center justify-center rounded-full border-2 px-0.5"
          style={{
            minWidth: MARKER_SIZE,
            height: MARKER_SIZE,
            borderColor: COLORS[contentColor],
            backgroundColor: isFilled ? COLORS[color] : applyOpacity('background', 0.9),
          }}
        >
          {seed.type !== 'loot' && <Icon name={icon} color={contentColor} size={11} />}
          <Text variant="micro" color={contentColor} allowFontScaling={false}>
            {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
          </Text>
        </View>
      </Touchable>
    </MapAnchor>
  );
}
