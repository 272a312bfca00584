import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { RootStackParams, TabParams } from '@/types/navigation';

type Section = { icon: IconName; color: ColorName } & (
  { tab: keyof TabParams } | { screen: keyof RootStackParams }
);

export const SECTIONS = {
  items: { icon: 'cube-outline', color: 'primary', tab: 'Items' },
  keep: { icon: 'archive-outline', color: 'primary', tab: 'Keep' },
  quests: { icon: 'flag-variant-outline', color: 'primary', tab: 'Quests' },
  traders: { icon: 'storefront-outline', color: 'info', screen: 'Traders' },
  maps: { icon: 'map-outline', color: 'info', tab: 'Maps' },
  bestiary: { icon: 'robot-outline', color: 'info', screen: 'Bestiary' },
  skills: { icon: 'family-tree', color: 'planner', screen: 'SkillPlanner' },
  hideout: { icon: 'hammer-wrench', color: 'planner', screen: 'Hideout' },
  guns: { icon: 'pistol', color: 'planner', screen: 'GunBuilder' },
  expeditions: { icon: 'compass-outline', color: 'warning', screen: 'Expeditions' },
  trials: { icon: 'timer-sand', color: 'warning', screen: 'Trials' },
  leaderboard: { icon: 'trophy-outline', color: 'warning', screen: 'Leaderboard' },
  notes: { icon: 'notebook-outline', color: 'error', screen: 'Notes' },
  farming: { icon: 'map-marker-path', color: 'error', screen: 'Farming' },
  settings: { icon: 'cog-outline', color: 'muted', screen: 'Settings' },
} as const satisfies Record<string, Section>;
