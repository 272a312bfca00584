import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type Option<Value> = {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorName;
};

type OptionSheetProps<Value> = SheetProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** A single-choice list that closes on selection. */
export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onChange(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            onPress={() => selectOption(option)}
            className={`min-h-12 flex-row items-center gap-3 rounded-control px-3 py-2 ${option.value === value ? 'bg-control' : 'bg-surface'}`}
          >
            {option.icon && <Icon name={option.icon} color={option.iconColor ?? 'muted'} />}
            <Text variant="row" className="flex-1">
              {option.label}
            </Text>
            {option.detail !== undefined && <Text variant="secondary">{option.detail}</Text>}
            {option.value === value && <Icon name="check" color="primary" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
