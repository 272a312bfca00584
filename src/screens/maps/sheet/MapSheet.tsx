import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SheetBackground, SheetHandle } from '@/components/ui/SheetFrame';
import { TIMING_CONFIG } from '@/constants/motion';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useBottomInset } from '@/hooks/useBottomInset';

/** The sheet ends this far below the centre of the screen, where the selected marker is. */
const MARKER_CLEARANCE = 32;
/** The sheet's drag starts after this vertical distance, so that its chip rows can scroll. */
const DRAG_THRESHOLD = 10;

type MapSheetProps = PropsWithChildren<{ onClose(): void }>;

/** A non-modal sheet: the map above it stays interactive. */
export function MapSheet({ onClose, children }: MapSheetProps): ReactNode {
  const { height } = useWindowDimensions();
  const paddingBottom = useBottomInset();
  useBackHandler(useIsFocused(), onClose);
  return (
    <BottomSheet
      onClose={onClose}
      enablePanDownToClose
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      maxDynamicContentSize={height / 2 - MARKER_CLEARANCE}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={TIMING_CONFIG}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      <BottomSheetScrollView>
        <View testID="map-sheet" className="gap-2 px-4" style={{ paddingBottom }}>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
