import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { useLocale } from '@/hooks/useLocale';
import { EXPEDITION_OUTCOMES, type ExpeditionOutcome } from '@/types/expedition';

import { OUTCOME_STYLES } from './outcomeStyles';
import { RadioTile } from './RadioTile';

type OutcomeFieldProps = { outcome: ExpeditionOutcome; onChange(outcome: ExpeditionOutcome): void };

export function OutcomeField({ outcome, onChange }: OutcomeFieldProps): ReactNode {
  const { t } = useLocale();
  return (
    <FormField label={t('expeditions.form.outcome')}>
      <View role="radiogroup" aria-label={t('expeditions.form.outcome')} className="flex-row gap-2">
        {EXPEDITION_OUTCOMES.map((option) => (
          <RadioTile
            key={option}
            label={t(`expeditions.outcomes.${option}`)}
            isSelected={option === outcome}
            onPress={() => onChange(option)}
            {...OUTCOME_STYLES[option]}
          />
        ))}
      </View>
    </FormField>
  );
}
