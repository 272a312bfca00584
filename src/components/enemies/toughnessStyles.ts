import type { ColorName } from '@/constants/theme';
import type { Enemy, Toughness } from '@/types/enemy';

import type { IconName } from '../ui/Icon';

export const TOUGHNESS_STYLES: Record<Toughness, { icon: IconName; color: ColorName }> = {
  fragile: { icon: 'feather', color: 'uncommon' },
  light: { icon: 'chevron-up', color: 'info' },
  sturdy: { icon: 'chevron-double-up', color: 'planner' },
  heavy: { icon: 'chevron-triple-up', color: 'warning' },
  boss: { icon: 'skull', color: 'error' },
};

export function getEnemyColor({ toughness }: Enemy): ColorName {
  return toughness ? TOUGHNESS_STYLES[toughness].color : 'muted';
}
