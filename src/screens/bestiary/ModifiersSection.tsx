import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import type { Enemy } from '@/types/enemy';

import { getMultiplierColor, Multiplier } from './Multiplier';

type ModifiersSectionProps = Pick<Enemy, 'modifiers'>;

export function ModifiersSection({ modifiers }: ModifiersSectionProps): ReactNode {
  const { t, translateTerm } = useLocale();
  const entries = sortBy(Object.entries(modifiers), ([, multiplier]) => -multiplier);
  if (entries.length === 0) return null;
  const maxMultiplier = Math.max(...Object.values(modifiers));
  return (
    <Section title={t('bestiary.modifiers')}>
      <Card className="gap-3 p-4">
        {entries.map(([damageType, multiplier]) => (
          <View key={damageType} accessible className="gap-1.5">
            <View className="flex-row items-center gap-3">
              <Text variant="label" className="flex-1">
                {translateTerm('bestiary.damageTypes', damageType)}
              </Text>
              <Multiplier value={multiplier} />
            </View>
            <ProgressBar
              value={multiplier}
              total={maxMultiplier}
              color={getMultiplierColor(multiplier)}
            />
          </View>
        ))}
      </Card>
    </Section>
  );
}
