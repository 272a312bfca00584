import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { MapSources } from '@/domain/farming/mapRanking';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { formatMapReasons } from './farmingText';
import { RankedMapThumbnail } from './RankedMapThumbnail';

type MapSourcesRowProps = { sources: MapSources; rank: number };

/** A ranked map with the reasons for its rank, and a link to each matching area. */
export function MapSourcesRow({ sources, rank }: MapSourcesRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { map, questId } = sources;
  const itemId = sources.itemPoints[0]?.itemId;
  const enemyIds = uniq(sources.enemyPoints.map((point) => point.enemyId));
  const enemyId = enemyIds.length === 1 ? enemyIds[0] : undefined;
  const areaNames = uniq(sources.areas.map(({ name }) => name));
  return (
    <View testID={`map-sources-${map.id}`} className="pt-1.5">
      <ListRow
        title={locale.localizeText(map.name)}
        subtitle={formatMapReasons(sources, locale)}
        leading={<RankedMapThumbnail map={map} rank={rank} />}
        onPress={() => openScreen('MapView', { mapId: map.id, questId, itemId, enemyId })}
      />
      <View className="flex-row flex-wrap px-3 pb-1.5">
        {areaNames.map((areaName) => (
          <Touchable
            key={areaName}
            role="link"
            aria-label={areaName}
            onPress={() => openScreen('MapView', { mapId: map.id, areaName })}
            className="min-h-11 w-1/2 flex-row items-center gap-1 px-0.5 py-1"
          >
            <Icon name="map-marker" color="warning" size={16} />
            <Text variant="secondary" color="foreground" className="flex-1">
              {areaName}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}
