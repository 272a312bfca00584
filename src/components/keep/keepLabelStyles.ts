import type { ColorName } from '@/constants/theme';
import type { KeepLabel } from '@/types/progress';

import type { IconName } from '../ui/Icon';

export const KEEP_LABEL_STYLES: Record<
  KeepLabel | 'unknown',
  { icon: IconName; color: ColorName }
> = {
  keep: { icon: 'archive', color: 'primary' },
  sell: { icon: 'tag', color: 'warning' },
  scrap: { icon: 'recycle', color: 'info' },
  unknown: { icon: 'help-circle-outline', color: 'muted' },
};
