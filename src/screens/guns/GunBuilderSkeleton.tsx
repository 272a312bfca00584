import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

export function GunBuilderSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="h-[216px] gap-2 rounded-card bg-surface p-4">
        <View className="h-6 w-2/5 rounded-full bg-control" />
        <View className="h-3.5 w-1/4 rounded-full bg-control" />
      </View>
      <View className="my-1 flex-row gap-2">
        <View className="h-28 flex-1 rounded-row bg-surface" />
        <View className="h-28 flex-1 rounded-row bg-surface" />
        <View className="h-28 flex-1 rounded-row bg-surface" />
      </View>
      <View className="h-52 rounded-card bg-surface" />
    </Skeleton>
  );
}
