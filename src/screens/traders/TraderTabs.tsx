import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { TraderIdentity } from '@/types/trader';

import { MIN_TAB_WIDTH, TraderTab } from './TraderTab';

const HORIZONTAL_PADDING = 7;

type TraderTabsProps = {
  traders: readonly TraderIdentity[];
  selectedId: string;
  onSelect(traderId: string): void;
};

/** The tabs share the screen's width, and scroll only if they would fall below `MIN_TAB_WIDTH`. */
export function TraderTabs({ traders, selectedId, onSelect }: TraderTabsProps): ReactNode {
  const { width } = useWindowDimensions();
  const tabWidth = Math.max(MIN_TAB_WIDTH, (width - 2 * HORIZONTAL_PADDING) / traders.length);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={{ paddingHorizontal: HORIZONTAL_PADDING }}
      >
        <View role="tablist" className="flex-row">
          {traders.map((trader) => (
            <TraderTab
              key={trader.id}
              trader={trader}
              width={tabWidth}
              isSelected={trader.id === selectedId}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
