import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { TraderPortrait } from '@/components/TraderPortrait';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TraderIdentity } from '@/types/trader';

const HORIZONTAL_PADDING = 7;
/** Fits a word of eight letters at the default text size. */
const MIN_TAB_WIDTH = 51;
const MAX_PORTRAIT_SIZE = 52;
/** The selection ring and the gaps inside and outside it, on both sides. */
const PORTRAIT_MARGIN = 11;

type TraderTabsProps = {
  traders: readonly TraderIdentity[];
  selectedId: string;
  onSelect(traderId: string): void;
};

/** The tabs share the screen's width, and scroll only if they would fall below `MIN_TAB_WIDTH`. */
export function TraderTabs({ traders, selectedId, onSelect }: TraderTabsProps): ReactNode {
  const { width } = useWindowDimensions();
  const tabWidth = Math.max(MIN_TAB_WIDTH, (width - 2 * HORIZONTAL_PADDING) / traders.length);
  const portraitSize = Math.min(MAX_PORTRAIT_SIZE, Math.round(tabWidth - PORTRAIT_MARGIN));
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={{ paddingHorizontal: HORIZONTAL_PADDING }}
      >
        <View role="tablist" className="flex-row">
          {traders.map((trader) => {
            const isSelected = trader.id === selectedId;
            return (
              <Touchable
                key={trader.id}
                role="tab"
                aria-label={trader.name}
                aria-selected={isSelected}
                onPress={() => onSelect(trader.id)}
                className="items-center gap-1 py-2.5"
                style={{ width: tabWidth }}
              >
                <View
                  className={`rounded-full border-2 p-0.5 ${isSelected ? 'border-primary' : 'border-background'}`}
                >
                  <TraderPortrait trader={trader} size={portraitSize} />
                </View>
                <Text
                  variant="micro"
                  color={isSelected ? 'primary' : 'muted'}
                  maxFontSizeMultiplier={tabWidth / MIN_TAB_WIDTH}
                  className="text-center"
                >
                  {trader.name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}
