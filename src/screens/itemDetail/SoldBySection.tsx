import type { ReactNode } from 'react';

import type { Item } from '@/types/item';

type SoldBySectionProps = { item: Item };

export function SoldBySection(_props: SoldBySectionProps): ReactNode {
  return null;
}
