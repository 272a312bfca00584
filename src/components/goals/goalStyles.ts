import type { ColorName } from '@/constants/theme';
import type { TrackedGoal } from '@/types/progress';

import type { IconName } from '../ui/Icon';

export const GOAL_STYLES: Record<TrackedGoal['kind'], { icon: IconName; color: ColorName }> = {
  quest: { icon: 'flag-variant', color: 'primary' },
  hideout: { icon: 'hammer-wrench', color: 'planner' },
  project: { icon: 'crane', color: 'warning' },
  craft: { icon: 'anvil', color: 'info' },
  research: { icon: 'flask', color: 'info' },
};
