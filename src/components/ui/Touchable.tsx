import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** A `Pressable` with the app's pressed state. The default role is `button`. */
export function Touchable({ className = '', ...props }: PressableProps): ReactNode {
  return <Pressable role="button" className={`active:opacity-60 ${className}`} {...props} />;
}
