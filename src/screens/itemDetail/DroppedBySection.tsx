import type { ReactNode } from 'react';

import type { Item } from '@/types/item';

type DroppedBySectionProps = { item: Item };

export function DroppedBySection(_props: DroppedBySectionProps): ReactNode {
  return null;
}
