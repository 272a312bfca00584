import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from './Skeleton';

const ROW_COUNT = 9;

export function ListSkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mb-1 h-[46px] rounded-control bg-raised" />
      {times(ROW_COUNT, (index) => (
        <View key={index} className="flex-row items-center gap-3 rounded-row bg-surface p-2.5">
          <View className="h-[52px] w-[52px] rounded-[14px] bg-control" />
          <View className="flex-1 gap-2">
            <View className="h-3.5 w-3/5 rounded-full bg-control" />
            <View className="h-3 w-2/5 rounded-full bg-control" />
          </View>
          <View className="h-6 w-16 rounded-full bg-control" />
        </View>
      ))}
    </Skeleton>
  );
}
