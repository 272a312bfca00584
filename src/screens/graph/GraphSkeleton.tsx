import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const COLUMN_NODE_COUNTS = [4, 2, 1, 3, 5];

export function GraphSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mb-10 h-11 rounded-full bg-raised" />
      <View className="flex-row items-center justify-between">
        {COLUMN_NODE_COUNTS.map((nodeCount, columnIndex) => (
          <View key={columnIndex} className="gap-14">
            {times(nodeCount, (index) => (
              <View key={index} className="h-12 w-12 rounded-[14px] bg-control" />
            ))}
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
