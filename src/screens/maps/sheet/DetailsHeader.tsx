import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { IconTile } from '@/components/ui/IconTile';
import { SheetHeader, type SheetHeaderProps } from '@/components/ui/SheetHeader';
import { joinDetails } from '@/utils/joinDetails';

import type { PointStyle } from '../pointStyles';

type DetailsHeaderProps = PointStyle & SheetHeaderProps;

export function DetailsHeader({
  icon,
  color,
  title,
  subtitle,
  onClose,
}: DetailsHeaderProps): ReactNode {
  const announcement = joinDetails(title, subtitle);
  // A non-modal sheet does not take the screen reader's focus.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} size={48} />
      <View className="flex-1">
        <SheetHeader title={title} titleVariant="heading" subtitle={subtitle} onClose={onClose} />
      </View>
    </View>
  );
}
