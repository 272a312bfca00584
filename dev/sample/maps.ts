import type { GameMap, MapPoint } from '@/types/map';

export function createSampleMaps(): GameMap[] {
  return [];
}

export function createSampleMapPoints(_mapId: string): MapPoint[] {
  return [];
}
