import type { GameMap } from '@/types/map';

export function getBundledMaps(): GameMap[] {
  return [];
}
