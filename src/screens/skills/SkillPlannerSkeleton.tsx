import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const ROW_NODE_COUNTS = [3, 3, 3, 2, 2, 2, 1];

export function SkillPlannerSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="h-8 rounded-full bg-raised" />
      <View className="h-11 rounded-control bg-raised" />
      {ROW_NODE_COUNTS.map((nodeCount, rowIndex) => (
        <View key={rowIndex} className="flex-row justify-around pb-5">
          {times(nodeCount, (index) => (
            <View key={index} className="h-11 w-11 rounded-full bg-raised" />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
