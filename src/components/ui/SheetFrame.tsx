import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TIMING_CONFIG } from '@/constants/motion';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useLocale } from '@/hooks/useLocale';

/** Small enough that a full-height sheet covers the screen's title. */
const TOP_MARGIN = 8;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useLocale();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

// The library's own background and handle announce untranslated labels to screen readers.
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return (
    <View
      style={style}
      className="pointer-events-none rounded-t-card border-t border-foreground/10 bg-surface"
    />
  );
}

export function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-selected" />;
}

type SheetFrameProps = PropsWithChildren<{
  isOpen: boolean;
  onClose(): void;
  isFullHeight?: boolean;
}>;

/** A modal bottom sheet controlled by `isOpen`. Its height fits the content unless `isFullHeight`. */
export function SheetFrame({
  isOpen,
  onClose,
  isFullHeight = false,
  children,
}: SheetFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useBackHandler(isOpen, onClose);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    isPresentedRef.current = false;
    if (isOpen) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + TOP_MARGIN}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      animationConfigs={TIMING_CONFIG}
      stackBehavior="push"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {children}
    </BottomSheetModal>
  );
}
