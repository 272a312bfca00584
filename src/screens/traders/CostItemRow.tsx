import type { ReactNode } from 'react';

import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { getInventoryQuantity } from '@/domain/progress';
import type { ResolvedOfferItem } from '@/domain/traders/offerIndex';
import { countRequiredUnits } from '@/domain/traders/valueBarter';
import { useLocale } from '@/hooks/useLocale';
import { useProgressStore } from '@/stores/progressStore';

import { OfferItemRow } from './OfferItemRow';

type CostItemRowProps = { costItem: ResolvedOfferItem; requiredValue: number | undefined };

export function CostItemRow({ costItem, requiredValue }: CostItemRowProps): ReactNode {
  const { t } = useLocale();
  const { item, barterValue } = costItem;
  const quantity = useProgressStore((progress) =>
    item ? getInventoryQuantity(progress, item.id) : 0,
  );
  const isInventoryVisible = quantity > 0 || requiredValue === undefined;

  function listBarterPhrases(): string[] {
    if (requiredValue === undefined) return [];
    if (barterValue === undefined) return [t('traders.barter.unlistedValue')];
    return [
      t('traders.barter.unitValue', { value: barterValue }),
      t('traders.barter.requiredUnits', { count: countRequiredUnits(requiredValue, barterValue) }),
    ];
  }

  return (
    <OfferItemRow
      offerItem={costItem}
      details={[...listBarterPhrases(), isInventoryVisible && t('traders.inventory', { quantity })]}
      trailing={item && <KeepLabelChip item={item} />}
    />
  );
}
