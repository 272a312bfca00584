import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';

export function DetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mb-2 flex-row items-center gap-4">
        <View className="h-24 w-24 rounded-card bg-raised" />
        <View className="flex-1 gap-3">
          <View className="h-6 w-4/5 rounded-full bg-control" />
          <View className="h-4 w-2/5 rounded-full bg-control" />
        </View>
      </View>
      <View className="h-44 rounded-card bg-surface" />
      <View className="h-16 rounded-card bg-surface" />
      <View className="h-56 rounded-card bg-surface" />
    </Skeleton>
  );
}
