import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';

import { ListCell, ListRefContext } from './ListCell';

const DISABLED_POSITION_MAINTENANCE = { disabled: true };
/** A keystroke renders every mounted row again, so the full buffer waits for the first scroll. */
const DRAW_DISTANCES = { initial: 40, scrolled: 250 };

function RowSeparator(): ReactNode {
  return <View className="h-2" />;
}

type ScreenListProps<Row> = FlashListProps<Row> & {
  /** The list scrolls to the top when this value changes, such as with a new query or filter. */
  scrollResetKey?: string;
  paddingTop?: number;
};

/** The virtualized content of a `Screen`. Row components are recycled, so they keep no row state. */
export function ScreenList<Row>({
  scrollResetKey,
  paddingTop = 0,
  ...listProps
}: ScreenListProps<Row>): ReactNode {
  const scrollProps = useScreenScrollProps(paddingTop);
  const listRef = useRef<FlashListRef<Row>>(null);
  const [drawDistance, setDrawDistance] = useState(DRAW_DISTANCES.initial);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        CellRendererComponent={ListCell}
        ref={listRef}
        drawDistance={drawDistance}
        onScroll={() => setDrawDistance(DRAW_DISTANCES.scrolled)}
        ItemSeparatorComponent={RowSeparator}
        maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
        {...scrollProps}
        {...listProps}
      />
    </ListRefContext>
  );
}
