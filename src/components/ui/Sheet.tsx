import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { SheetFrame } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

export type SheetProps = SheetHeaderProps & { isOpen: boolean };

/** A sheet as tall as its content. It does not avoid the keyboard: text input belongs in a `Dialog`. */
export function Sheet({
  isOpen,
  children,
  ...headerProps
}: PropsWithChildren<SheetProps>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isOpen={isOpen} onClose={headerProps.onClose}>
      <BottomSheetScrollView>
        <View
          className="gap-3 px-4"
          style={{ paddingBottom: insets.bottom + SPACING.screenMargin }}
        >
          <SheetHeader {...headerProps} />
          {children}
        </View>
      </BottomSheetScrollView>
    </SheetFrame>
  );
}
