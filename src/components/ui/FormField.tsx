import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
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
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}
