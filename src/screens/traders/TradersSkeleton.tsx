import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListSkeleton } from '@/components/ui/ListSkeleton';

const TAB_COUNT = 6;

export function TradersSkeleton(): ReactNode {
  return (
    <>
      <View className="flex-row gap-2.5 px-4 pt-3.5">
        {times(TAB_COUNT, (index) => (
          <View key={index} className="flex-1 items-center gap-2">
            <View className="aspect-square w-full max-w-[52px] rounded-full bg-raised" />
            <View className="h-2.5 w-4/5 rounded-full bg-raised" />
          </View>
        ))}
      </View>
      <ListSkeleton />
    </>
  );
}
