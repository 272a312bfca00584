import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { QuantityText } from '@/components/items/QuantityText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FittedText } from '@/components/ui/FittedText';
import { StepperField } from '@/components/ui/StepperField';
import { MAX_QUANTITY } from '@/constants/limits';
import { computeCraftCost } from '@/domain/goals/craftCost';
import { setGoalTracked } from '@/domain/goals/trackedGoals';
import { useCatalog } from '@/hooks/useCatalog';
import { useIngredientItem } from '@/hooks/useIngredientItem';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { Ingredient, Item } from '@/types/item';
import { playSelectionHaptic } from '@/utils/haptics';

function CostRow({ itemId, quantity }: Ingredient): ReactNode {
  const { item, name } = useIngredientItem(itemId);
  return (
    <View accessible className="flex-row items-center gap-3">
      <ItemIcon item={item} size={32} />
      <FittedText variant="label" className="flex-1">
        {name}
      </FittedText>
      <QuantityText quantity={quantity} variant="label" />
    </View>
  );
}

type CraftGoalDialogProps = { item: Item; trackedQuantity: number | undefined; onClose(): void };

export function CraftGoalDialog({
  item,
  trackedQuantity,
  onClose,
}: CraftGoalDialogProps): ReactNode {
  const { t, localizeText } = useLocale();
  const catalog = useCatalog();
  const inventory = useProgressStore((progress) => progress.inventory);
  const [quantity, setQuantity] = useState(trackedQuantity ?? item.recipe?.batchSize ?? 1);

  function saveGoal(isTracked: boolean): void {
    playSelectionHaptic();
    updateProgress((progress) =>
      setGoalTracked(progress, { kind: 'craft', refId: item.id, quantity }, isTracked),
    );
    onClose();
  }

  return (
    <Dialog isOpen title={localizeText(item.name)} onClose={onClose}>
      <StepperField
        label={t('itemDetail.craftGoal.quantity')}
        value={quantity}
        min={1}
        max={MAX_QUANTITY}
        onChange={setQuantity}
      />
      <View className="gap-2 border-t border-foreground/5 pb-1 pt-3">
        {computeCraftCost(item, quantity, catalog, inventory).map((ingredient) => (
          <CostRow key={ingredient.itemId} {...ingredient} />
        ))}
      </View>
      <View className="gap-2">
        <Button
          label={t('itemDetail.craftGoal.confirm')}
          icon="crosshairs-gps"
          onPress={() => saveGoal(true)}
        />
        {trackedQuantity !== undefined && (
          <Button
            label={t('itemDetail.craftGoal.untrack')}
            variant="secondary"
            onPress={() => saveGoal(false)}
          />
        )}
        <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Dialog>
  );
}
