import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { applyOpacity, type ColorName } from '@/constants/theme';

type CardProps = ViewProps & {
  /** Tints the background and draws a border. */
  tint?: ColorName;
};

export function Card({ tint, className = '', style, ...props }: CardProps): ReactNode {
  const tintStyle = tint && {
    borderWidth: 1,
    borderColor: applyOpacity(tint, 0.3),
    backgroundColor: applyOpacity(tint, 0.08),
  };
  return (
    <View
      className={`overflow-hidden rounded-card bg-surface ${className}`}
      style={[tintStyle, style]}
      {...props}
    />
  );
}
