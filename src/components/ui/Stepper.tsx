import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { playSelectionHaptic } from '@/utils/haptics';

import { Icon } from './Icon';
import { StepperInput } from './StepperInput';
import { Touchable } from './Touchable';

export type StepperProps = {
  /** Names the value for screen readers. */
  name: string;
  value: number;
  min?: number;
  max: number;
  onChange(value: number): void;
  /** Receives the message for invalid text, or `undefined`. Without it, a toast shows the message. */
  onErrorChange?(message: string | undefined): void;
};

/** Each button is 44 pt wide and extends past the visible background, inside the stepper's bounds. */
export function Stepper({
  name,
  value,
  min = 0,
  max,
  onChange,
  onErrorChange,
}: StepperProps): ReactNode {
  const { t } = useLocale();

  function applyStep(difference: number): void {
    Keyboard.dismiss();
    playSelectionHaptic();
    onChange(value + difference);
  }

  return (
    <View className="-mx-2.5 flex-row items-center">
      <View className="absolute inset-x-2.5 inset-y-0.5 rounded-[14px] bg-foreground/10" />
      <Touchable
        aria-label={t('common.decrease', { name })}
        disabled={value <= min}
        onPress={() => applyStep(-1)}
        className="h-11 w-11 items-center justify-center pl-3"
      >
        <Icon name="minus" size={18} color={value <= min ? 'muted' : 'foreground'} />
      </Touchable>
      <StepperInput
        name={name}
        value={value}
        min={min}
        max={max}
        onChange={onChange}
        onErrorChange={onErrorChange}
      />
      <Touchable
        aria-label={t('common.increase', { name })}
        disabled={value >= max}
        onPress={() => applyStep(1)}
        className="h-11 w-11 items-center justify-center pr-3"
      >
        <Icon name="plus" size={18} color={value >= max ? 'muted' : 'foreground'} />
      </Touchable>
    </View>
  );
}
