import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TraderPortrait } from '@/components/TraderPortrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale } from '@/hooks/useLocale';
import { formatTraderName } from '@/i18n/offerText';
import type { TraderIdentity } from '@/types/trader';

/** Fits a word of eight letters at the default text size. */
export const MIN_TAB_WIDTH = 51;
const MAX_PORTRAIT_SIZE = 52;
/** The selection ring and the gaps inside and outside it, on both sides. */
const PORTRAIT_MARGIN = 11;

type TraderTabProps = {
  trader: TraderIdentity;
  width: number;
  isSelected: boolean;
  onSelect(traderId: string): void;
};

export function TraderTab({ trader, width, isSelected, onSelect }: TraderTabProps): ReactNode {
  const name = formatTraderName(trader.name, useLocale());
  const portraitSize = Math.min(MAX_PORTRAIT_SIZE, Math.round(width - PORTRAIT_MARGIN));
  return (
    <Touchable
      role="tab"
      aria-label={name}
      aria-selected={isSelected}
      onPress={() => onSelect(trader.id)}
      className="items-center gap-1 py-2.5"
      style={{ width }}
    >
      <View
        className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
      >
        <TraderPortrait trader={trader} size={portraitSize} />
      </View>
      <Text
        variant="micro"
        color={isSelected ? 'primary' : 'muted'}
        maxFontSizeMultiplier={width / MIN_TAB_WIDTH}
        className="text-center"
      >
        {name}
      </Text>
    </Touchable>
  );
}
