import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { ItemIcon } from '@/components/items/ItemIcon';
import { KeepLabelChip } from '@/components/keep/KeepLabelChip';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Item } from '@/types/item';

type KeepItemSummaryProps = PropsWithChildren<{ item: Item; isLabelVisible?: boolean }>;

/** The picture and name that every row of the keep list starts with, above `children`. */
export function KeepItemSummary({
  item,
  isLabelVisible = false,
  children,
}: KeepItemSummaryProps): ReactNode {
  const { localizeText } = useLocale();
  return (
    <View className="flex-1 flex-row gap-2.5">
      <ItemIcon item={item} size={48} />
      <View className="flex-1 justify-center">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="row" className="max-w-full">
            {localizeText(item.name)}
          </Text>
          {isLabelVisible && <KeepLabelChip item={item} />}
        </View>
        {children}
      </View>
    </View>
  );
}
