import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, type ListRenderItemInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import type { SheetProps } from './Sheet';
import { SheetFrame } from './SheetFrame';
import { SheetHeader } from './SheetHeader';

type ListSheetProps<Row> = SheetProps & {
  rows: readonly Row[];
  getRowKey(row: Row, index: number): string;
  renderRow(row: Row, index: number): ReactElement;
  /** Fixed above the list, such as a `SearchField`; the keyboard cannot cover it. */
  controls?: ReactNode;
  emptyState?: ReactElement;
};

/** A full-height sheet with a virtualized list. */
export function ListSheet<Row>({
  isOpen,
  rows,
  getRowKey,
  renderRow,
  controls,
  emptyState,
  ...headerProps
}: ListSheetProps<Row>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isOpen={isOpen} onClose={headerProps.onClose} isFullHeight>
      <View className="gap-2 px-4 pb-2">
        <SheetHeader {...headerProps} />
        {controls}
      </View>
      <BottomSheetFlatList
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item, index }: ListRenderItemInfo<Row>) => renderRow(item, index)}
        ListEmptyComponent={emptyState}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.screenMargin }}
      />
    </SheetFrame>
  );
}
