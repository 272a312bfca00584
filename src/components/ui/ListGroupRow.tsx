import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

type ListGroupRowProps = PropsWithChildren<{ isFirst: boolean; isLast: boolean; testID?: string }>;

/** One row of a virtualized list. Consecutive rows look like one `ListGroup`. */
export function ListGroupRow({ isFirst, isLast, testID, children }: ListGroupRowProps): ReactNode {
  return (
    <View
      testID={testID}
      className={`bg-surface ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'rounded-b-card' : ''}`}
    >
      {/* Transparent on the first row, since a 1 px height change leaves a gap after a recycled row. */}
      <View className={`mx-4 h-px ${isFirst ? 'bg-transparent' : 'bg-foreground/5'}`} />
      {children}
    </View>
  );
}
