import { Image } from 'expo-image';
import { useEffect } from 'react';

import { listPrefetchUrls } from '@/domain/maps/tiles';
import { useNetworkStore } from '@/stores/networkStore';
import type { GameMap } from '@/types/map';

/** Each level quadruples the download: up to 6 MB a map on Wi-Fi, and 1 MB on mobile data. */
const OMITTED_LEVEL_COUNTS = { wifi: 1, cellular: 2 };

/** Saves the coarser tiles of `map` to the disk cache, so that all of it can be viewed offline. */
export function useTilePrefetch(map: GameMap): void {
  const { isOnline, isWifi } = useNetworkStore();
  useEffect(() => {
    if (!isOnline) return;
    const omittedLevelCount = OMITTED_LEVEL_COUNTS[isWifi ? 'wifi' : 'cellular'];
    void Image.prefetch(listPrefetchUrls(map, omittedLevelCount), 'disk');
  }, [map, isOnline, isWifi]);
}
