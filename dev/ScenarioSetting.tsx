import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ChipButton } from '@/components/ui/ChipButton';
import { Text } from '@/components/ui/Text';

import { type Scenario, SCENARIO_OPTIONS, setScenario, useScenarioStore } from './scenario';
import { SETTING_LABELS, VALUE_LABELS } from './scenarioLabels';

type ScenarioSettingProps = { name: keyof Scenario };

export function ScenarioSetting({ name }: ScenarioSettingProps): ReactNode {
  const selectedValue = useScenarioStore((scenario) => scenario[name]);
  return (
    <View>
      <Text variant="section">{SETTING_LABELS[name]}</Text>
      <View
        role="radiogroup"
        aria-label={SETTING_LABELS[name]}
        className="flex-row flex-wrap gap-x-2"
      >
        {SCENARIO_OPTIONS[name].map((value) => (
          <ChipButton
            key={value}
            role="radio"
            label={VALUE_LABELS[value]}
            isSelected={value === selectedValue}
            icon={value === selectedValue ? 'check' : undefined}
            iconColor="primary"
            onPress={() => setScenario({ [name]: value })}
          />
        ))}
      </View>
    </View>
  );
}
