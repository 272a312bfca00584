import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { applyOpacity, COLORS } from '@/constants/theme';
import { SELECTED_MARKER_SIZE } from '@/domain/maps/markerSizes';
import { useLocale } from '@/hooks/useLocale';
import type { MapPoint } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { getPointStyle } from '../pointStyles';
import { MapAnchor, TOUCH_TARGET_SIZE } from './MapAnchor';

const HALO_WIDTH = (SELECTED_MARKER_SIZE - TOUCH_TARGET_SIZE) / 2;

type PointMarkerProps = {
  point: MapPoint;
  title: string;
  isSelected: boolean;
  scale: SharedValue<number>;
  onPress(point: MapPoint): void;
};

export function PointMarker({
  point,
  title,
  isSelected,
  scale,
  onPress,
}: PointMarkerProps): ReactNode {
  const { t } = useLocale();
  const { icon, color } = getPointStyle(point);
  return (
    <MapAnchor position={point} scale={scale}>
      <Touchable
        testID={isSelected ? 'map-marker-selected' : 'map-marker-point'}
        aria-label={joinDetails(title, t(`maps.types.${point.type}`))}
        onPress={() => onPress(point)}
        className="h-11 w-11 items-center justify-center"
      >
        <View
          className={`items-center justify-center rounded-full border-2 border-background ${isSelected ? 'h-11 w-11' : 'h-8 w-8'}`}
          style={[
            { backgroundColor: COLORS[color] },
            isSelected && { boxShadow: `0 0 0 ${HALO_WIDTH}px ${applyOpacity(color, 0.35)}` },
          ]}
        >
          <Icon name={icon} color="background" size={isSelected ? 24 : 18} />
        </View>
      </Touchable>
    </MapAnchor>
  );
}
