import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { StepperField } from '@/components/ui/StepperField';
import { MAX_QUANTITY } from '@/constants/limits';
import { computeCraftCost } from '@/domain/goals/craftCost';
import { setGoalTracked } from '@/domain/goals/trackedGoals';
import { useCatalog } from '@/hooks/useCatalog';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress, useProgressStore } from '@/stores/progressStore';
import type { Item } from '@/types/item';
import { playSelectionHaptic } from '@/utils/haptics';

import { CraftCostRow } from './CraftCostRow';

type CraftGoalDialogProps = {
  item: Item;
  quantity: number;
  isTracked: boolean;
  onQuantityChange(quantity: number): void;
  onOpenItem(itemId: string): void;
  onClose(): void;
};

export function CraftGoalDialog({
  item,
  quantity,
  isTracked,
  onQuantityChange,
  onOpenItem,
  onClose,
}: CraftGoalDialogProps): ReactNode {
  const { t, localizeText } = useLocale();
  const catalog = useCatalog();
  const inventory = useProgressStore((progress) => progress.inventory);

  function saveGoal(shouldTrack: boolean): void {
    playSelectionHaptic();
    updateProgress((progress) =>
      setGoalTracked(progress, { kind: 'craft', refId: item.id, quantity }, shouldTrack),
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
        onChange={onQuantityChange}
      />
      <View className="border-t border-foreground/5 pt-1.5">
        {computeCraftCost(item, quantity, catalog, inventory).map((ingredient) => (
          <CraftCostRow key={ingredient.itemId} ingredient={ingredient} onOpenItem={onOpenItem} />
        ))}
      </View>
      <View className="gap-2">
        <Button
          label={t('itemDetail.craftGoal.confirm')}
          icon="crosshairs-gps"
          onPress={() => saveGoal(true)}
        />
        {isTracked && (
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
