import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { MAX_LABEL_WIDTH } from '@/domain/maps/areaLabels';
import type { MapArea } from '@/types/map';

import { MapAnchor } from './MapAnchor';

type AreaLabelProps = { area: MapArea; scale: SharedValue<number> };

export function AreaLabel({ area, scale }: AreaLabelProps): ReactNode {
  return (
    <MapAnchor position={area} scale={scale} size={MAX_LABEL_WIDTH}>
      <View className="pointer-events-none rounded-lg bg-background/60 px-1.5 py-0.5">
        <Text variant="caption" maxFontSizeMultiplier={1.15} className="text-center">
          {area.name}
        </Text>
      </View>
    </MapAnchor>
  );
}
