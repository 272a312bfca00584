import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useIsNarrow } from '@/hooks/useIsNarrow';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Item } from '@/types/item';

type TierPathProps = { lowerTiers: readonly Item[]; currentTier: Item };

export function TierPath({ lowerTiers, currentTier }: TierPathProps): ReactNode {
  const { localizeText } = useLocale();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  return (
    <View className="-mt-1 flex-row flex-wrap items-center gap-x-0.5">
      {lowerTiers.map(({ id, name }) => (
        <View key={id} className="max-w-full justify-center pr-[18px]">
          <ChipButton
            role="link"
            isSelected
            isCompact={isNarrow}
            label={localizeText(name)}
            onPress={() => openScreen('ItemDetail', { itemId: id })}
          />
          <View className="absolute right-0">
            <Icon name="chevron-right" color="muted" size={16} />
          </View>
        </View>
      ))}
      <View className="my-1 min-h-9 max-w-full justify-center rounded-full bg-primary/15 px-3 py-1">
        <Text variant={isNarrow ? 'caption' : 'label'} color="primary">
          {localizeText(currentTier.name)}
        </Text>
      </View>
    </View>
  );
}
