import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { FittedText } from '@/components/ui/FittedText';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import type { SheetHeaderProps } from '@/components/ui/SheetHeader';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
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
  const { t } = useLocale();
  const announcement = joinDetails(title, subtitle);
  // A non-modal sheet does not take the screen reader's focus.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} size={48} />
      <View className="flex-1">
        <FittedText variant="heading" role="heading">
          {title}
        </FittedText>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <IconButton
        icon="close"
        color="muted"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
        className="-mx-2"
      />
    </View>
  );
}
