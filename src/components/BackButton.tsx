import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './ui/IconButton';

type BackButtonProps = { className?: string };

export function BackButton({ className }: BackButtonProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-left"
      accessibilityLabel={t('common.back')}
      onPress={navigation.goBack}
      className={className}
    />
  );
}
