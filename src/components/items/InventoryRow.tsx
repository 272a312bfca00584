import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsNarrow } from '@/hooks/useIsNarrow';
import type { Item } from '@/types/item';

import { InventoryStepper } from './InventoryStepper';
import { ItemListRow } from './ItemListRow';

type InventoryRowProps = { item: Item; subtitle: ReactElement };

/** An item with its inventory stepper, which moves below the name when the row is narrow. */
export function InventoryRow({ item, subtitle }: InventoryRowProps): ReactNode {
  const isNarrow = useIsNarrow();
  const stepper = <InventoryStepper key={item.id} item={item} />;
  if (!isNarrow) return <ItemListRow item={item} subtitle={subtitle} control={stepper} />;
  return (
    <View>
      <ItemListRow
        item={item}
        hasChevron={false}
        subtitle={<View className="mt-1 min-h-11 justify-center pr-[108px]">{subtitle}</View>}
      />
      <View className="absolute bottom-2.5 right-1.5 px-2.5">{stepper}</View>
    </View>
  );
}
