import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIngredientItem } from '@/hooks/useIngredientItem';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Ingredient } from '@/types/item';

import { ItemIcon } from './ItemIcon';
import { QuantityText } from './QuantityText';
import { FittedText } from '../ui/FittedText';
import { IconTile } from '../ui/IconTile';
import { Touchable } from '../ui/Touchable';

function IngredientCell({ itemId, quantity }: Ingredient): ReactNode {
  const openScreen = useOpenScreen();
  const { item, name } = useIngredientItem(itemId);
  return (
    <Touchable
      disabled={!item}
      onPress={() => openScreen('ItemDetail', { itemId })}
      className="min-w-[156px] grow basis-1/2 flex-row items-center gap-2.5 p-1.5"
    >
      {itemId === 'coins' ? (
        <IconTile icon="hexagon-slice-6" color="warning" />
      ) : (
        <ItemIcon item={item} />
      )}
      <View className="flex-1">
        <FittedText variant="label">{name}</FittedText>
        <QuantityText quantity={quantity} variant="secondary" />
      </View>
    </Touchable>
  );
}

type IngredientGridProps = { ingredients: readonly Ingredient[] };

/** Linked items with quantities: two columns, or one on a narrow phone. It belongs inside a `Card`. */
export function IngredientGrid({ ingredients }: IngredientGridProps): ReactNode {
  return (
    <View className="flex-row flex-wrap p-1.5">
      {ingredients.map((ingredient, index) => (
        <IngredientCell key={index} {...ingredient} />
      ))}
    </View>
  );
}
