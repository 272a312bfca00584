import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { FittedText } from './FittedText';
import { IconButton } from './IconButton';
import { Text, type TextVariant } from './Text';

export type SheetHeaderProps = {
  title: string;
  titleVariant?: TextVariant;
  subtitle?: string;
  onClose(): void;
};

export function SheetHeader({
  title,
  titleVariant = 'title',
  subtitle,
  onClose,
}: SheetHeaderProps): ReactNode {
  const { t } = useLocale();
  return (
    <View className="-mr-2 flex-row items-center gap-2">
      <View className="flex-1">
        <FittedText variant={titleVariant} role="heading">
          {title}
        </FittedText>
        {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
      </View>
      <IconButton
        icon="close"
        color="muted"
        accessibilityLabel={t('common.close')}
        onPress={onClose}
      />
    </View>
  );
}
