import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ShortfallRow } from '@/components/goals/ShortfallRow';
import { IngredientGrid } from '@/components/items/IngredientGrid';
import { computeShortfalls } from '@/domain/goals/shortfall';
import { useProgressStore } from '@/stores/progressStore';
import type { Ingredient } from '@/types/item';

type CostListProps = { cost: readonly Ingredient[]; isEditable: boolean };

/** The materials of a level or phase. When `isEditable`, each is shown against the inventory. */
export function CostList({ cost, isEditable }: CostListProps): ReactNode {
  const inventory = useProgressStore((progress) => progress.inventory);

  if (cost.length === 0) return null;
  if (!isEditable) {
    return (
      <View className="px-1">
        <IngredientGrid ingredients={cost} />
      </View>
    );
  }
  return computeShortfalls(cost, inventory).map((shortfall) => (
    <ShortfallRow key={shortfall.itemId} shortfall={shortfall} />
  ));
}
