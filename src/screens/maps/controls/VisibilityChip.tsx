import type { ReactNode } from 'react';

import { ChipButton } from '@/components/ui/ChipButton';

import type { PointStyle } from '../pointStyles';

type VisibilityChipProps = PointStyle & {
  label: string;
  isShown: boolean;
  isCompact?: boolean;
  onPress(): void;
};

export function VisibilityChip({
  icon,
  color,
  isShown,
  ...chipProps
}: VisibilityChipProps): ReactNode {
  return (
    <ChipButton
      role="checkbox"
      isSelected={isShown}
      icon={isShown ? icon : 'eye-off-outline'}
      iconColor={isShown ? color : 'muted'}
      {...chipProps}
    />
  );
}
