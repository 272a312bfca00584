import type { ReactNode } from 'react';

import { ItemIcon } from '@/components/items/ItemIcon';
import { QuantityText } from '@/components/items/QuantityText';
import { FittedText } from '@/components/ui/FittedText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useIngredientItem } from '@/hooks/useIngredientItem';
import type { Ingredient } from '@/types/item';

type CraftCostRowProps = { ingredient: Ingredient; onOpenItem(itemId: string): void };

export function CraftCostRow({
  ingredient: { itemId, quantity },
  onOpenItem,
}: CraftCostRowProps): ReactNode {
  const { item, name } = useIngredientItem(itemId);
  return (
    <Touchable
      role="link"
      disabled={!item}
      onPress={() => onOpenItem(itemId)}
      className="min-h-11 flex-row items-center gap-1 py-1"
    >
      <ItemIcon item={item} size={32} />
      <FittedText variant="label" className="ml-1.5 flex-1">
        {name}
      </FittedText>
      <QuantityText quantity={quantity} variant="label" />
      {item && <Icon name="chevron-right" color="muted" size={20} />}
    </Touchable>
  );
}
