import { createContext, type ReactNode, useContext } from 'react';
import { type CellRendererProps, type LayoutChangeEvent, View } from 'react-native';

import type { RowMetrics } from '@/utils/rowMetrics';

export const RowMetricsContext = createContext<RowMetrics | null>(null);

/** A `FlatList` cell that reports its height to `RowMetricsContext`. */
export function MeasuredCell({
  index,
  item: _item,
  cellKey: _cellKey,
  ...viewProps
}: CellRendererProps<unknown>): ReactNode {
  const metrics = useContext(RowMetricsContext);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    metrics?.setRowHeight(index, nativeEvent.layout.height);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
