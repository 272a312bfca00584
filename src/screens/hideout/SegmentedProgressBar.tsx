import type { ReactNode } from 'react';
import { View } from 'react-native';

type Segment = { isDone: boolean; isTracked: boolean };

function getSegmentClass({ isDone, isTracked }: Segment): string {
  if (isDone) return 'bg-primary';
  return isTracked ? 'bg-primary/35' : 'bg-foreground/10';
}

type SegmentedProgressBarProps = { segments: readonly Segment[] };

/** One segment per level or phase. Hidden from screen readers: the adjacent controls state the numbers. */
export function SegmentedProgressBar({ segments }: SegmentedProgressBarProps): ReactNode {
  return (
    <View aria-hidden className="flex-row gap-1">
      {segments.map((segment, index) => (
        <View key={index} className={`h-1.5 flex-1 rounded-full ${getSegmentClass(segment)}`} />
      ))}
    </View>
  );
}
