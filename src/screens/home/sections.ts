import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { RootStackParams, TabParams } from '@/types/navigation';

type Section = { id: string; icon: IconName; color: ColorName } & (
  { tab: keyof TabParams } | { screen: keyof RootStackParams }
);

/** In grid order. */
export const SECTIONS = [
  { id: 'items', icon: 'cube-outline', color: 'primary', tab: 'Items' },
  { id: 'keep', icon: 'archive-outline', color: 'primary', tab: 'Keep' },
  { id: 'quests', icon: 'flag-variant-outline', color: 'primary', tab: 'Quests' },
  { id: 'traders', icon: 'storefront-outline', color: 'info', screen: 'Traders' },
  { id: 'maps', icon: 'map-outline', color: 'info', tab: 'Maps' },
  { id: 'bestiary', icon: 'robot-outline', color: 'info', screen: 'Bestiary' },
  { id: 'skills', icon: 'family-tree', color: 'planner', screen: 'SkillPlanner' },
  { id: 'hideout', icon: 'hammer-wrench', color: 'planner', screen: 'Hideout' },
  { id: 'guns', icon: 'pistol', color: 'planner', screen: 'GunBuilder' },
  { id: 'expeditions', icon: 'compass-outline', color: 'warning', screen: 'Expeditions' },
  { id: 'trials', icon: 'timer-sand', color: 'warning', screen: 'Trials' },
  { id: 'leaderboard', icon: 'trophy-outline', color: 'warning', screen: 'Leaderboard' },
  { id: 'notes', icon: 'notebook-outline', color: 'error', screen: 'Notes' },
  { id: 'farming', icon: 'map-marker-path', color: 'error', screen: 'Farming' },
  { id: 'settings', icon: 'cog-outline', color: 'muted', screen: 'Settings' },
] as const satisfies Section[];

export type SectionId = (typeof SECTIONS)[number]['id'];
