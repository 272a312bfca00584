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
      {!isFirst && <View className="mx-4 h-px bg-foreground/5" />}
      {children}
    </View>
  );
}
