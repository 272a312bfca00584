import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Stepper, type StepperProps } from './Stepper';
import { Text } from './Text';

type StepperFieldProps = Omit<StepperProps, 'name' | 'onErrorChange'> & { label: string };

/** A labelled `Stepper` with an inline error, for a `Dialog`, which covers toasts on Android. */
export function StepperField({ label, ...stepperProps }: StepperFieldProps): ReactNode {
  const [error, setError] = useState<string>();
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text variant="row" className="flex-1">
          {label}
        </Text>
        <Stepper name={label} onErrorChange={setError} {...stepperProps} />
      </View>
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
