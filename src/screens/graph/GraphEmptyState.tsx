import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { useLocale } from '@/hooks/useLocale';

type GraphEmptyStateProps = { isFiltered: boolean; onClearFilters(): void };

export function GraphEmptyState({ isFiltered, onClearFilters }: GraphEmptyStateProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const state = isFiltered ? 'hidden' : 'empty';
  return (
    <ScrollView contentContainerClassName="grow justify-center">
      <EmptyState
        icon={isFiltered ? 'eye-off-outline' : 'link-variant-off'}
        title={t(`graph.${state}.title`)}
        message={t(`graph.${state}.message`)}
        action={
          isFiltered
            ? { label: t('graph.hidden.action'), onPress: onClearFilters }
            : { label: t('common.back'), variant: 'secondary', onPress: navigation.goBack }
        }
      />
    </ScrollView>
  );
}
