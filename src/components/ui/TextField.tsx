import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { COLORS } from '@/constants/theme';

import { FormField, type FormFieldProps } from './FormField';

type TextFieldProps = FormFieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({
  label,
  error,
  detail,
  className = '',
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <FormField label={label} error={error} detail={detail}>
      <TextInput
        aria-label={label}
        placeholderTextColor={COLORS.muted}
        selectionColor={COLORS.primary}
        maxFontSizeMultiplier={1.5}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-control border bg-foreground/10 px-4 py-3.5 font-medium text-[16px] text-foreground outline-none ${error ? 'border-error focus:border-error' : 'border-transparent focus:border-primary'} ${className}`}
        {...inputProps}
      />
    </FormField>
  );
}
