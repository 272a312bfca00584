import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIngredientItem } from '@/hooks/useIngredientItem';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Ingredient } from '@/types/item';
import { estimateWordWidth } from '@/utils/estimateWordWidth';

import { ItemIcon } from './ItemIcon';
import { QuantityText } from './QuantityText';
import { FittedText } from '../ui/FittedText';
import { IconTile } from '../ui/IconTile';
import { TEXT_VARIANTS } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MIN_CELL_WIDTH = 156;
/** The picture, the gap after it and the padding of the cell. */
const PICTURE_COLUMN_WIDTH = 62;

function IngredientCell({ itemId, quantity }: Ingredient): ReactNode {
  const openScreen = useOpenScreen();
  const { item, name } = useIngredientItem(itemId);
  const minNameWidth = estimateWordWidth(name) * TEXT_VARIANTS.caption.fontSize;
  return (
    <Touchable
      disabled={!item}
      onPress={() => openScreen('ItemDetail', { itemId })}
      className="grow basis-1/2 flex-row items-center gap-2.5 p-1.5"
      style={{ minWidth: Math.max(MIN_CELL_WIDTH, PICTURE_COLUMN_WIDTH + minNameWidth) }}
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
