import { createContext, useContext, useState } from 'react';
import { Keyboard, RefreshControl, type ScrollViewProps } from 'react-native';

import { COLORS, SPACING } from '@/constants/theme';
import type { DatasetDefinition } from '@/services/sync/datasets';

import { useBottomInset } from './useBottomInset';
import { useRuntime } from './useRuntime';

type ScreenLayout = { datasets: readonly DatasetDefinition[]; hasFooter: boolean };

export const ScreenContext = createContext<ScreenLayout>({ datasets: [], hasFooter: false });

type ScreenScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'onScrollBeginDrag' | 'refreshControl'
>;

/** Returns the margins, keyboard behaviour and pull to refresh of the enclosing screen's scroll view. */
export function useScreenScrollProps(paddingTop: number): ScreenScrollProps {
  const { datasets, hasFooter } = useContext(ScreenContext);
  const { datasetSync } = useRuntime();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshDatasets(): Promise<void> {
    setIsRefreshing(true);
    await datasetSync.syncDatasets(datasets);
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: {
      paddingTop,
      paddingHorizontal: SPACING.screenMargin,
      paddingBottom: hasFooter ? SPACING.rowGap : bottomInset,
    },
    keyboardShouldPersistTaps: 'handled',
    onScrollBeginDrag: () => Keyboard.dismiss(),
    refreshControl:
      datasets.length > 0 ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshDatasets}
          tintColor={COLORS.primary}
          colors={[COLORS.primary]}
          progressBackgroundColor={COLORS.control}
        />
      ) : undefined,
  };
}
