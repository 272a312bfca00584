import uniq from 'lodash/uniq';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { ListRow } from '@/components/ui/ListRow';
import type { MapSources } from '@/domain/farming/mapRanking';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import { findMostFrequent } from '@/utils/findMostFrequent';

import { formatMapReasons } from './farmingText';
import { RankedMapThumbnail } from './RankedMapThumbnail';

type MapSourcesRowProps = { sources: MapSources; rank: number };

/** A ranked map with the reasons for its rank, and a link to each matching area. */
export function MapSourcesRow({ sources, rank }: MapSourcesRowProps): ReactNode {
  const locale = useLocale();
  const openScreen = useOpenScreen();
  const { map, questId } = sources;
  const itemId = sources.itemPoints[0]?.itemId;
  const enemyId = findMostFrequent(sources.enemyPoints.flatMap((point) => point.enemyId ?? []));
  const areaNames = uniq(sources.areas.map(({ name }) => name));
  return (
    <View testID={`map-sources-${map.id}`} className="py-1">
      <ListRow
        title={locale.localizeText(map.name)}
        subtitle={formatMapReasons(sources, locale)}
        leading={<RankedMapThumbnail map={map} rank={rank} />}
        onPress={() => openScreen('MapView', { mapId: map.id, questId, itemId, enemyId })}
      />
      {areaNames.length > 0 && (
        <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
          {areaNames.map((areaName) => (
            <ChipButton
              key={areaName}
              role="link"
              isCompact
              isSelected
              icon="map-marker"
              iconColor="warning"
              label={areaName}
              onPress={() => openScreen('MapView', { mapId: map.id, areaName })}
            />
          ))}
        </View>
      )}
    </View>
  );
}
