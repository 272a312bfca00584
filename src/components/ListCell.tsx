import type { FlashListRef } from '@shopify/flash-list';
import { createContext, type ReactNode, type RefObject, useContext } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

export const ListRefContext = createContext<RefObject<Pick<
  FlashListRef<unknown>,
  'getLayout'
> | null> | null>(null);

type ListCellProps = ViewProps & { index: number };

/** FlashList throws on a layout event that arrives after its `index` was removed, so this cell drops it. */
export function ListCell({ index, onLayout, ...viewProps }: ListCellProps): ReactNode {
  const listRef = useContext(ListRefContext);

  function handleLayout(event: LayoutChangeEvent): void {
    if (listRef?.current?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
