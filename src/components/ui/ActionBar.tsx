import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';

/** The row of main actions at the bottom of a screen. */
export function ActionBar({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomInset();
  return (
    <View className="flex-row gap-2 px-4 pt-3" style={{ paddingBottom }}>
      {children}
    </View>
  );
}
