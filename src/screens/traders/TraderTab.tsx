import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TraderPortrait } from '@/components/TraderPortrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { formatTraderName } from '@/i18n/offerText';
import type { TraderIdentity } from '@/types/trader';

type TraderTabProps = {
  trader: TraderIdentity;
  portraitSize: number;
  isSelected: boolean;
  onSelect(traderId: string): void;
};

export function TraderTab({
  trader,
  portraitSize,
  isSelected,
  onSelect,
}: TraderTabProps): ReactNode {
  const name = formatTraderName(trader.name, useLocale());
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => onSelect(trader.id)}
      className="grow items-center gap-1 px-px py-2.5"
    >
      <View
        className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
      >
        <TraderPortrait trader={trader} size={portraitSize} />
      </View>
      <Text variant="micro" color={isSelected ? 'primary' : 'muted'} maxFontSizeMultiplier={1.15}>
        {name}
      </Text>
    </Touchable>
  );
}
