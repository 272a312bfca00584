import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipRow } from '@/components/ui/ChipRow';
import { useLocale } from '@/hooks/useLocale';
import { toggleMapLayer, useMapFilterStore } from '@/stores/mapFilterStore';
import { MAP_POINT_TYPES } from '@/types/map';

import { TYPE_STYLES } from '../pointStyles';
import { VisibilityChip } from './VisibilityChip';

export function LayerChips(): ReactNode {
  const { t } = useLocale();
  const hiddenTypes = useMapFilterStore((filter) => filter.hiddenTypes);
  return (
    <View className="px-4">
      <ChipRow>
        {MAP_POINT_TYPES.map((type) => (
          <VisibilityChip
            key={type}
            label={t(`maps.layers.${type}`)}
            {...TYPE_STYLES[type]}
            isCompact
            isShown={!hiddenTypes.includes(type)}
            onPress={() => toggleMapLayer(type)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
