import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';

import { applyOpacity, COLORS, FONT_FAMILIES, RADII } from '@/constants/theme';

import { Icon } from './Icon';

/** Clears the tab bar and the action bar. */
const BOTTOM_OFFSET = 84;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={insets.bottom + BOTTOM_OFFSET}
      visibleToasts={2}
      icons={{
        success: <Icon name="check-circle" color="primary" size={20} />,
        error: <Icon name="alert-circle" color="error" size={20} />,
      }}
      toastOptions={{
        style: {
          backgroundColor: COLORS.control,
          borderColor: applyOpacity('foreground', 0.1),
          borderWidth: 1,
          borderRadius: RADII.control,
          paddingVertical: 6,
        },
        toastContentStyle: { alignItems: 'center', minHeight: 44, gap: 10 },
        textContainerStyle: { flexDirection: 'row', alignItems: 'center', gap: 8 },
        titleStyle: {
          flex: 1,
          color: COLORS.foreground,
          fontFamily: FONT_FAMILIES.semibold,
          fontWeight: 'normal',
          fontSize: 14,
        },
        buttonsStyle: { marginTop: 0 },
        actionButtonStyle: {
          minHeight: 44,
          justifyContent: 'center',
          paddingHorizontal: 8,
          borderWidth: 0,
          backgroundColor: COLORS.control,
        },
        actionButtonTextStyle: {
          color: COLORS.primary,
          fontFamily: FONT_FAMILIES.bold,
          fontWeight: 'normal',
        },
      }}
    />
  );
}
