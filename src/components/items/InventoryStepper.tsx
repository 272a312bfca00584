import type { ReactNode } from 'react';

import { MAX_QUANTITY } from '@/constants/limits';
import { getInventoryQuantity, setInventoryQuantity } from '@/domain/progress';
import { useFocusedProgress } from '@/hooks/useFocusedProgress';
import { useLocale } from '@/hooks/useLocale';
import { updateProgress } from '@/stores/progressStore';
import type { Item } from '@/types/item';

import { Stepper } from '../ui/Stepper';

type InventoryStepperProps = { item: Item };

export function InventoryStepper({ item }: InventoryStepperProps): ReactNode {
  const { t, localizeText } = useLocale();
  const quantity = useFocusedProgress((progress) => getInventoryQuantity(progress, item.id));
  return (
    <Stepper
      name={t('keep.inventoryOf', { name: localizeText(item.name) })}
      value={quantity}
      max={MAX_QUANTITY}
      onChange={(value) =>
        updateProgress((progress) => setInventoryQuantity(progress, item.id, value))
      }
    />
  );
}
