import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPreview } from '@/components/maps/MapPreview';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getBoundsCenter } from '@/domain/maps/geometry';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { useProgressStore } from '@/stores/progressStore';
import type { Bounds } from '@/types/geometry';
import type { GameMap } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

/** Returns the horizontal centre line of `bounds`, so that the playable area fills the card's width. */
function getCenterLine(bounds: Bounds): Bounds {
  const { y } = getBoundsCenter(bounds);
  return [bounds[0], y, bounds[2], y];
}

type MapCardProps = { map: GameMap };

export function MapCard({ map }: MapCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const questProgress = useProgressStore((progress) => progress.quests);
  const activeQuestCount = useCatalog().quests.filter(
    ({ id, mapIds }) => questProgress[id]?.status === 'active' && mapIds.includes(map.id),
  ).length;

  return (
    <Touchable
      testID="map-card"
      onPress={() => openScreen('MapView', { mapId: map.id })}
      className="overflow-hidden rounded-card bg-surface"
    >
      <MapPreview map={map} bounds={getCenterLine(map.bounds)} className="h-[148px]" />
      <View className="flex-row items-center gap-2 py-3 pl-4 pr-3">
        <View className="flex-1">
          <Text variant="heading">{localizeText(map.name)}</Text>
          <Text variant="secondary">
            {joinDetails(
              t('maps.areaCount', { count: map.areas.length }),
              map.floors.length > 1 && t('maps.floorCount', { count: map.floors.length }),
            )}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      {activeQuestCount > 0 && (
        <View className="absolute left-3 top-3 rounded-full bg-background">
          <Chip
            icon="flag-variant"
            color="info"
            label={t('maps.activeQuestCount', { count: activeQuestCount })}
          />
        </View>
      )}
    </Touchable>
  );
}
