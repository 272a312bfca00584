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
  ['android', 'robot'],
  ['antenna', 'radio-tower'],
  ['arc_courier', 'package-variant-closed'],
  ['arc_husk', 'robot-dead'],
  ['arc_probe', 'satellite-variant'],
  ['bag', 'bag-personal'],
  ['baron_husk', 'robot-dead'],
  ['basket', 'basket'],
  ['bird_nest', 'bird'],
  ['breach_room', 'door-open'],
  ['car', 'car'],
  ['combat_supplies', 'shield-sword'],
  ['deforester_husk', 'robot-dead'],
  ['dig_spot', 'shovel'],
  ['field_crate', 'cube-outline'],
  ['field_depot', 'warehouse'],
  ['gondola_landing', 'gondola'],
  ['hatch', 'ladder'],
  ['hurricane_cache', 'weather-hurricane'],
  ['locked_room', 'key-variant'],
  ['locker', 'locker'],
  ['med_crate', 'medical-bag'],
  ['metro_entrance', 'subway-variant'],
  ['mine', 'mine'],
  ['mushroom', 'mushroom'],
  ['raider_camp', 'tent'],
  ['rocketeer_husk', 'robot-dead'],
  ['security_breach', 'shield-lock'],
  ['security_camera', 'cctv'],
  ['ship_model', 'sail-boat'],
  ['snow_pile', 'snowflake'],
  ['suitcase', 'bag-suitcase'],
  ['supply_station', 'parachute'],
  ['utility_crate', 'toolbox'],
  ['wasp_husk', 'robot-dead'],
  ['weapon_case', 'pistol'],
  ['zipline', 'transit-connection-horizontal'],
]);

export function getPointStyle({ type, kind, itemId }: MapPoint): PointStyle {
  const { icon, color } = TYPE_STYLES[type];
  return { icon: KIND_ICONS.get(kind) ?? (itemId ? 'sprout' : icon), color };
}
