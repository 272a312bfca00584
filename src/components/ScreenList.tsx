import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';

import { ListCell, ListRefContext } from './ListCell';
import { RowSeparator } from './ui/RowSeparator';

const DISABLED_POSITION_MAINTENANCE = { disabled: true };
const SCROLL_DRAW_DISTANCE = 250;
/** More rows than any screen shows, so that the list can always be scrolled to get the rest. */
const UNSCROLLED_ROW_COUNT = 50;

type ScreenListProps<Row> = FlashListProps<Row> & {
  /** The list scrolls to the top when this value changes, such as with a new tab or filter. */
  scrollResetKey?: string;
  paddingTop?: number;
};

/**
 * The virtualized content of a `Screen`. Row components are recycled, so they keep no row state.
 * Until it is scrolled, it lays out the first rows only and mounts the visible ones only, so the cost
 * of a new tab or filter does not depend on the length of `data`.
 */
export function ScreenList<Row>({
  data,
  scrollResetKey = '',
  paddingTop = 0,
  ...listProps
}: ScreenListProps<Row>): ReactNode {
  const scrollProps = useScreenScrollProps(paddingTop);
  const listRef = useRef<FlashListRef<Row>>(null);
  const [scrolledKey, setScrolledKey] = useState<string>();
  const isScrolled = scrolledKey === scrollResetKey;

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.contentOffset.y > 0) setScrolledKey(scrollResetKey);
  }

  return (
    <ListRefContext value={listRef}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        data={isScrolled ? data : data?.slice(0, UNSCROLLED_ROW_COUNT)}
        drawDistance={isScrolled ? SCROLL_DRAW_DISTANCE : 0}
        onScroll={handleScroll}
        ItemSeparatorComponent={RowSeparator}
        maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
        {...scrollProps}
        {...listProps}
      />
    </ListRefContext>
  );
}
