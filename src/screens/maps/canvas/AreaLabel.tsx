import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { type AreaLabelLayout, MAX_LABEL_WIDTH } from '@/domain/maps/areaLabels';

import { MapAnchor } from './MapAnchor';

/** Larger text would exceed the bounds that the layout reserves. */
const MAX_FONT_SCALE = 1.15;

type AreaLabelProps = { label: AreaLabelLayout; isSelected: boolean; scale: SharedValue<number> };

export function AreaLabel({ label, isSelected, scale }: AreaLabelProps): ReactNode {
  return (
    <MapAnchor position={label} scale={scale} size={MAX_LABEL_WIDTH}>
      <View
        testID="map-area-label"
        className={`pointer-events-none rounded-lg px-1.5 py-0.5 ${isSelected ? 'bg-foreground' : 'bg-background/80'}`}
      >
        <Text
          variant="caption"
          color={isSelected ? 'background' : 'foreground'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="text-center"
        >
          {label.lines.join('\n')}
        </Text>
      </View>
    </MapAnchor>
  );
}
