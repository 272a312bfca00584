import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';
import type { EdgeKind } from '@/domain/graph/graphNeighbors';

export const EDGE_STYLES: Record<
  EdgeKind,
  { color: ColorName; icon: IconName; dashArray?: number[] }
> = {
  craft: { color: 'primary', icon: 'minus-thick' },
  recycle: { color: 'info', icon: 'dots-horizontal', dashArray: [0.5, 4.5] },
};
