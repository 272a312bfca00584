import { type ComponentType, type ReactElement, type ReactNode, useState } from 'react';
import { FlatList, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';

import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';
import { createRowMetrics } from '@/utils/rowMetrics';

import { MeasuredCell, RowMetricsContext } from './MeasuredCell';
import { RowSeparator } from './ui/RowSeparator';

/** As many tall rows as fit above a keyboard. `FlatList` adds more when it knows its height. */
const INITIAL_ROW_COUNT = 3;
/** In viewport heights. */
const SCROLLED_WINDOW_SIZE = 7;
const DEFAULT_ROW_HEIGHT = 110;

export type SearchResultListProps<Row> = {
  data: readonly Row[];
  renderItem(row: { item: Row }): ReactElement;
  /** The list returns to the top when this value changes, such as with a new query. */
  scrollResetKey?: string;
  paddingTop?: number;
  ItemSeparatorComponent?: ComponentType | null;
  ListEmptyComponent: ReactElement;
};

/**
 * A virtualized list whose rows change with every keystroke. Rows are keyed by index and stay in the
 * layout flow, so new results take one render; `ScreenList` would measure them and render again.
 * Until it is scrolled, it mounts the visible rows only.
 */
export function SearchResultList<Row>({
  data,
  scrollResetKey = '',
  paddingTop = 0,
  ...listProps
}: SearchResultListProps<Row>): ReactNode {
  const scrollProps = useScreenScrollProps(paddingTop);
  // `FlatList` would keep stale offsets after the rows above change height. If its viewport then
  // ends in a gap between them, it mounts every row.
  const [metrics] = useState(() => createRowMetrics(DEFAULT_ROW_HEIGHT));
  const [scrolledKey, setScrolledKey] = useState<string>();
  const [resetCount, setResetCount] = useState(0);
  const isScrolled = scrolledKey !== undefined;

  // A new list starts at the top, without the rows that scrolling has mounted.
  if (isScrolled && scrolledKey !== scrollResetKey) {
    setScrolledKey(undefined);
    setResetCount(resetCount + 1);
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    if (nativeEvent.contentOffset.y > 0) setScrolledKey(scrollResetKey);
  }

  return (
    <RowMetricsContext value={metrics}>
      <FlatList
        key={resetCount}
        data={data}
        keyExtractor={(_, index) => String(index)}
        CellRendererComponent={MeasuredCell}
        getItemLayout={(_, index) => metrics.getRowLayout(index)}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={isScrolled ? SCROLLED_WINDOW_SIZE : 1}
        // On Android, clipping takes the focus from a row's input when the keyboard covers the row.
        removeClippedSubviews={false}
        onScroll={handleScroll}
        ItemSeparatorComponent={RowSeparator}
        {...scrollProps}
        {...listProps}
      />
    </RowMetricsContext>
  );
}
