import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { MapPoint, MapPointType } from '@/types/map';

export type PointStyle = { icon: IconName; color: ColorName };

export const TYPE_STYLES: Record<MapPointType, PointStyle> = {
  loot: { icon: 'treasure-chest', color: 'warning' },
  enemy: { icon: 'robot-angry', color: 'error' },
  extract: { icon: 'exit-run', color: 'primary' },
  quest: { icon: 'flag-variant', color: 'info' },
  spawn: { icon: 'account', color: 'planner' },
  landmark: { icon: 'map-marker', color: 'common' },
};

export const AREA_STYLE: PointStyle = { icon: 'map-marker-radius', color: 'foreground' };

export const ROUTE_STYLE: PointStyle = { icon: 'map-marker-path', color: 'primary' };

const KIND_ICONS = new Map<string, IconName>([
  ['ammo_crate', 'ammunition'],
  ['bag', 'bag-personal'],
  ['basket', 'basket'],
  ['car', 'car'],
  ['dig_spot', 'shovel'],
  ['hatch', 'ladder'],
  ['locked_room', 'key-variant'],
  ['locker', 'locker'],
  ['med_crate', 'medical-bag'],
  ['mine', 'mine'],
  ['mushroom', 'mushroom'],
  ['snow_pile', 'snowflake'],
  ['suitcase', 'bag-suitcase'],
  ['weapon_case', 'pistol'],
]);

export function getPointStyle({ type, kind, itemId }: MapPoint): PointStyle {
  const { icon, color } = TYPE_STYLES[type];
  return { icon: KIND_ICONS.get(kind) ?? (itemId ? 'sprout' : icon), color };
}
