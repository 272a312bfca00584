import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import type { TraderIdentity } from '@/types/trader';

import { TraderTab } from './TraderTab';

const HORIZONTAL_PADDING = 6;
const MIN_PORTRAIT_SIZE = 38;
const MAX_PORTRAIT_SIZE = 52;
/** The selection ring and the gaps inside and outside it, on both sides. */
const PORTRAIT_MARGIN = 14;

type TraderTabsProps = {
  traders: readonly TraderIdentity[];
  selectedId: string;
  onSelect(traderId: string): void;
};

/** The tabs share the screen's width, and scroll only if their portraits or names do not fit. */
export function TraderTabs({ traders, selectedId, onSelect }: TraderTabsProps): ReactNode {
  const { width } = useWindowDimensions();
  const tabWidth = Math.round((width - 2 * HORIZONTAL_PADDING) / traders.length);
  const portraitSize = clamp(tabWidth - PORTRAIT_MARGIN, MIN_PORTRAIT_SIZE, MAX_PORTRAIT_SIZE);
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        contentContainerStyle={{ flexGrow: 1, paddingHorizontal: HORIZONTAL_PADDING }}
      >
        <View role="tablist" className="grow flex-row">
          {traders.map((trader) => (
            <TraderTab
              key={trader.id}
              trader={trader}
              portraitSize={portraitSize}
              isSelected={trader.id === selectedId}
              onSelect={onSelect}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
