import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { FittedText } from '@/components/ui/FittedText';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

type KeepItemSummaryProps = PropsWithChildren<{ item: Item }>;

/** The picture and name that every row of the keep list starts with, above `children`. */
export function KeepItemSummary({ item, children }: KeepItemSummaryProps): ReactNode {
  const { localizeText } = useLocale();
  return (
    <View className="flex-1 flex-row gap-2.5">
      <ItemIcon item={item} size={48} />
      <View className="flex-1 justify-center">
        <FittedText variant="row">{localizeText(item.name)}</FittedText>
        {children}
      </View>
    </View>
  );
}
