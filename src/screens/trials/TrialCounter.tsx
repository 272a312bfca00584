import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Trial } from '@/types/trial';

type TrialCounterProps = { trial: Trial; count: number; onChange(count: number): void };

export function TrialCounter({ trial, count, onChange }: TrialCounterProps): ReactNode {
  const { t, localizeText } = useLocale();
  return (
    <View className="mx-3.5 flex-row items-center gap-4 border-t border-foreground/5 py-2">
      <View className="flex-1 gap-1.5">
        <Text variant="secondary" isNumeric>
          {t('common.progress', { current: count, total: trial.target })}
        </Text>
        <ProgressBar value={count} total={trial.target} />
      </View>
      <Stepper
        name={localizeText(trial.text)}
        value={count}
        max={trial.target}
        onChange={onChange}
      />
    </View>
  );
}
