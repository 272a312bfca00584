import clamp from 'lodash/clamp';
import { type ReactNode, useContext } from 'react';
import type { TextInputProps } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import { countCharacters } from '@/utils/textLength';

import { FormViewportHeightContext } from './FormScrollView';
import { TextField } from '../ui/TextField';

const MIN_MULTILINE_HEIGHT = 72;
/** The label above the input and an error below it. */
const RESERVED_HEIGHT = 68;

type LimitedTextFieldProps = TextInputProps & {
  label: string;
  value: string;
  characterLimit: number;
  error?: string;
  /** Makes the field multiline. It gets shorter than this when the keyboard leaves less room. */
  multilineHeight?: number;
};

/** A text field with a character counter. Text past `characterLimit` is kept and shown as an error. */
export function LimitedTextField({
  characterLimit,
  error,
  multilineHeight,
  ...fieldProps
}: LimitedTextFieldProps): ReactNode {
  const { t } = useLocale();
  const viewportHeight = useContext(FormViewportHeightContext);
  const characterCount = countCharacters(fieldProps.value);
  const excessCount = characterCount - characterLimit;
  const multilineProps = multilineHeight !== undefined && {
    multiline: true,
    className: 'leading-[23px]',
    style: {
      height: clamp(viewportHeight - RESERVED_HEIGHT, MIN_MULTILINE_HEIGHT, multilineHeight),
    },
  };
  return (
    <TextField
      detail={t('forms.characterCount', { current: characterCount, max: characterLimit })}
      error={excessCount > 0 ? t('forms.tooLong', { count: excessCount }) : error}
      {...multilineProps}
      {...fieldProps}
    />
  );
}
