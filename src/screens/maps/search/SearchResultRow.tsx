import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { useLocale } from '@/hooks/useLocale';
import type { GameMap } from '@/types/map';
import { joinDetails } from '@/utils/joinDetails';

import { AREA_STYLE, getPointStyle } from '../pointStyles';
import { usePointDescription } from '../usePointDescription';
import type { SearchEntry } from './useMapSearch';

type SearchResultRowProps = { map: GameMap; entry: SearchEntry; onPress(entry: SearchEntry): void };

export function SearchResultRow({ map, entry, onPress }: SearchResultRowProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const describePoint = usePointDescription(map);
  const [point] = entry.points;
  const count = entry.points.length;
  const { selection } = entry.focus;
  const lootZones = selection?.kind === 'area' ? selection.area.lootZones : [];

  function getSubtitle(): string {
    if (!point) {
      const zoneNames = lootZones.map((zone) => translateTerm('terms.lootZones', zone));
      return joinDetails(t('maps.area'), ...zoneNames);
    }
    if (count === 1) return describePoint(point, entry.title);
    return joinDetails(t(`maps.types.${point.type}`), t('maps.pointCount', { count }));
  }

  return (
    <View testID="map-search-result" className="rounded-row bg-surface">
      <ListRow
        title={entry.title}
        subtitle={getSubtitle()}
        leading={<IconTile {...(point ? getPointStyle(point) : AREA_STYLE)} />}
        onPress={() => onPress(entry)}
      />
    </View>
  );
}
