import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { EmptyState } from './EmptyState';

type NoResultsStateProps = { onClearFilters(): void };

export function NoResultsState({ onClearFilters }: NoResultsStateProps): ReactNode {
  const { t } = useLocale();
  return (
    <EmptyState
      icon="magnify"
      title={t('common.noResults.title')}
      message={t('common.noResults.message')}
      action={{ label: t('common.clearFilters'), variant: 'secondary', onPress: onClearFilters }}
    />
  );
}
