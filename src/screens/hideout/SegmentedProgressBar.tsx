import type { ReactNode } from 'react';
import { View } from 'react-native';

const MAX_WIDE_GAP_SEGMENT_COUNT = 6;

type Segment = { isDone: boolean; isTracked: boolean };

function getSegmentClass({ isDone, isTracked }: Segment): string {
  if (isDone) return 'bg-primary';
  return isTracked ? 'bg-primary/35' : 'bg-foreground/10';
}

type SegmentedProgressBarProps = { segments: readonly Segment[] };

/** One segment per level or phase. Hidden from screen readers: the adjacent controls state the numbers. */
export function SegmentedProgressBar({ segments }: SegmentedProgressBarProps): ReactNode {
  const gapClass = segments.length > MAX_WIDE_GAP_SEGMENT_COUNT ? 'gap-0.5' : 'gap-1';
  return (
    <View aria-hidden className={`flex-row ${gapClass}`}>
      {segments.map((segment, index) => (
        <View key={index} className={`h-1.5 flex-1 rounded-full ${getSegmentClass(segment)}`} />
      ))}
    </View>
  );
}
