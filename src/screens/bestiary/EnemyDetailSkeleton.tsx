import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

export function EnemyDetailSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="h-80 justify-end gap-3 rounded-card bg-surface p-4">
        <View className="h-6 w-2/5 rounded-full bg-control" />
        <View className="h-3.5 rounded-full bg-control" />
        <View className="h-3.5 w-4/5 rounded-full bg-control" />
      </View>
      <View className="h-12 rounded-control bg-surface" />
      <View className="h-56 rounded-card bg-surface" />
    </Skeleton>
  );
}
