import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useScreenScrollProps } from '@/hooks/useScreenScrollProps';

const DISABLED_POSITION_MAINTENANCE = { disabled: true };
/** FlashList's default on a phone; its default in a browser is twice as much. */
const DRAW_DISTANCE = 250;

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

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      drawDistance={DRAW_DISTANCE}
      ItemSeparatorComponent={RowSeparator}
      maintainVisibleContentPosition={DISABLED_POSITION_MAINTENANCE}
      {...scrollProps}
      {...listProps}
    />
  );
}
