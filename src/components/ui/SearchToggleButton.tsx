import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './IconButton';

type SearchToggleButtonProps = { isOpen: boolean; onPress(): void };

export function SearchToggleButton({ isOpen, onPress }: SearchToggleButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon={isOpen ? 'close' : 'magnify'}
      accessibilityLabel={isOpen ? t('common.closeSearch') : t('common.search')}
      onPress={onPress}
    />
  );
}
