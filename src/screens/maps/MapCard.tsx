import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/MapThumbnail';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { listActiveQuests } from '@/domain/farming/nextRaid';
import { useKeepSelector } from '@/hooks/useKeepDecisions';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { GameMap } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

type MapCardProps = { map: GameMap };

export function MapCard({ map }: MapCardProps): ReactNode {
  const { t, localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const activeQuests = useKeepSelector(listActiveQuests);
  const activeQuestCount = activeQuests.filter(({ mapIds }) => mapIds.includes(map.id)).length;

  return (
    <Touchable
      testID="map-card"
      onPress={() => openScreen('MapView', { mapId: map.id })}
      className="overflow-hidden rounded-card bg-surface"
    >
      <MapThumbnail map={map} className="h-[148px]" />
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
