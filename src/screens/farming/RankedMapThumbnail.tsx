import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapThumbnail } from '@/components/MapThumbnail';
import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import type { GameMap } from '@/types/map';

type RankedMapThumbnailProps = { map: GameMap; rank: number };

export function RankedMapThumbnail({ map, rank }: RankedMapThumbnailProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View>
      <MapThumbnail map={map} className="h-11 w-11 rounded-xl" />
      <Badge label={formatNumber(rank)} />
    </View>
  );
}
