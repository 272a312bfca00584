import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { GoalSummary } from '@/domain/goals/goalSummary';
import { useLocale } from '@/hooks/useLocale';

import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

type GoalProgressProps = Pick<GoalSummary, 'completion'>;

export function GoalProgress({
  completion: { unit, current, total },
}: GoalProgressProps): ReactNode {
  const { t } = useLocale();
  if (total === 0) return <Text variant="secondary">{t('goals.noMaterials')}</Text>;
  return (
    <View className="gap-2.5">
      <Text variant="secondary">{t(`goals.progress.${unit}`, { current, count: total })}</Text>
      <ProgressBar value={current} total={total} />
    </View>
  );
}
