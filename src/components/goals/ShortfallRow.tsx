import type { ReactNode } from 'react';

import type { Shortfall } from '@/domain/goals/shortfall';
import { useIngredientItem } from '@/hooks/useIngredientItem';
import { useLocale } from '@/hooks/useLocale';

import { InventoryRow } from '../items/InventoryRow';
import { ItemIcon } from '../items/ItemIcon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type ShortfallRowProps = { shortfall: Shortfall };

/** A required item against the inventory, which is editable in the row. */
export function ShortfallRow({ shortfall }: ShortfallRowProps): ReactNode {
  const { t } = useLocale();
  const { itemId, missingQuantity, requiredQuantity } = shortfall;
  const { item, name } = useIngredientItem(itemId);
  const subtitle =
    missingQuantity === 0 ? (
      <Text variant="secondary" color="primary">
        {t('keep.shortfall.covered', { quantity: requiredQuantity })}
      </Text>
    ) : (
      <Text variant="secondary">
        <Text variant="secondary" color="warning">
          {t('keep.shortfall.missing', { quantity: missingQuantity })}
        </Text>{' '}
        {t('keep.shortfall.total', { quantity: requiredQuantity })}
      </Text>
    );

  if (!item) return <ListRow title={name} subtitle={subtitle} leading={<ItemIcon item={item} />} />;
  return <InventoryRow item={item} subtitle={subtitle} />;
}
