import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

export type FormFieldProps = {
  label: string;
  error?: string;
  /** Shown opposite the label, such as a character count. */
  detail?: string;
};

/** The label above a form control and the error below it. */
export function FormField({
  label,
  error,
  detail,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3 px-1">
        <Text variant="section" className="flex-1">
          {label}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={error ? 'error' : 'muted'} isNumeric>
            {detail}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <View role="alert" className="flex-row items-center gap-1.5 px-1">
          <Icon name="alert-circle" color="error" size={16} />
          <Text variant="secondary" color="error" className="flex-1">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
