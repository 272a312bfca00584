import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const BASE_HEIGHTS = [80, 104, 62];
const ROW_COUNT = 8;

export function LeaderboardSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mb-10 mt-12 flex-row items-end gap-2">
        {BASE_HEIGHTS.map((height) => (
          <View key={height} className="flex-1 items-center gap-5">
            <View className="h-14 w-14 rounded-full bg-control" />
            <View className="h-3.5 w-3/5 rounded-full bg-control" />
            <View className="w-full rounded-card bg-raised" style={{ height }} />
          </View>
        ))}
      </View>
      {times(ROW_COUNT, (index) => (
        <View key={index} className="h-14 rounded-row bg-surface" />
      ))}
    </Skeleton>
  );
}
