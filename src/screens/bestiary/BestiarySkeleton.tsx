import times from 'lodash/times';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';

const ROW_COUNT = 4;
const COLUMN_COUNT = 2;

export function BestiarySkeleton(): ReactNode {
  return (
    <Skeleton>
      <View className="mb-1 h-11 rounded-control bg-raised" />
      {times(ROW_COUNT, (rowIndex) => (
        <View key={rowIndex} className="flex-row gap-2">
          {times(COLUMN_COUNT, (columnIndex) => (
            <View
              key={columnIndex}
              className="h-44 flex-1 justify-end gap-2 rounded-row bg-surface p-3"
            >
              <View className="h-3.5 w-3/5 rounded-full bg-control" />
              <View className="h-6 w-2/5 rounded-full bg-control" />
            </View>
          ))}
        </View>
      ))}
    </Skeleton>
  );
}
