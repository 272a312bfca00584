import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const TILE_COUNT = 15;

export function HomeSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="h-3 w-1/2 self-center rounded-full bg-raised" />
      <View className="h-[46px] rounded-control bg-raised" />
      <View className="my-1 h-24 rounded-card bg-surface" />
      <View className="flex-row flex-wrap gap-2">
        {times(TILE_COUNT, (index) => (
          <View
            key={index}
            className="h-[84px] min-w-[104px] grow basis-[30%] rounded-row bg-surface"
          />
        ))}
      </View>
    </Skeleton>
  );
}
