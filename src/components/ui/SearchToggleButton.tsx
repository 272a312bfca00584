import type { ReactNode } from 'react';

import type { CollapsibleSearch } from '@/hooks/useCollapsibleSearch';
import { useLocale } from '@/hooks/useLocale';

import { IconButton } from './IconButton';

type SearchToggleButtonProps = { search: CollapsibleSearch };

export function SearchToggleButton({ search }: SearchToggleButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    <IconButton
      icon={search.isOpen ? 'close' : 'magnify'}
      accessibilityLabel={search.isOpen ? t('common.closeSearch') : t('common.search')}
      onPress={search.toggleSearch}
    />
  );
}
