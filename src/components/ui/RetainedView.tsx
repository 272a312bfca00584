import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { View } from 'react-native';

type RetainedViewProps = PropsWithChildren<{ isHidden: boolean }>;

/** Fills its parent. While `isHidden`, it keeps its last visible `children` mounted and ignores new ones. */
export function RetainedView({ isHidden, children }: RetainedViewProps): ReactNode {
  const [visibleChildren, setVisibleChildren] = useState(children);
  if (!isHidden && children !== visibleChildren) setVisibleChildren(children);
  return (
    <View
      aria-hidden={isHidden}
      // Flattening this view while it is visible would reattach its children when it is hidden.
      collapsable={false}
      className={`absolute inset-0 ${isHidden ? 'invisible' : ''}`}
      // On a phone, `invisible` only sets the opacity.
      style={{ pointerEvents: isHidden ? 'none' : 'auto' }}
    >
      {visibleChildren}
    </View>
  );
}
