import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** A horizontally scrolling row of chips. It extends over the screen margin of its parent. */
export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow items-center gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}
