import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MapPreview } from '@/components/maps/MapPreview';
import { Badge } from '@/components/ui/Badge';
import { useLocale } from '@/hooks/useLocale';
import type { GameMap } from '@/types/map';

import { getCenterStrip } from './getCenterStrip';

type MapThumbnailProps = { map: GameMap; rank: number };

export function MapThumbnail({ map, rank }: MapThumbnailProps): ReactNode {
  const { formatNumber } = useLocale();
  return (
    <View>
      <MapPreview map={map} bounds={getCenterStrip(map)} className="h-11 w-11 rounded-xl" />
      <Badge label={formatNumber(rank)} />
    </View>
  );
}
