import type { ReactNode } from 'react';

import type { ResolvedOfferItem } from '@/domain/traders/offerIndex';

import { ItemIcon } from '../items/ItemIcon';

type OfferItemIconProps = { offerItem: ResolvedOfferItem; size?: number };

export function OfferItemIcon({ offerItem, size }: OfferItemIconProps): ReactNode {
  const { item, iconUrl } = offerItem;
  return <ItemIcon item={item ?? { category: '', iconUrl }} size={size} />;
}
