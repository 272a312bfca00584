import { type ReactNode, useState } from 'react';
import { TextInput } from 'react-native';

import { COLORS } from '@/constants/theme';
import { useLocale } from '@/hooks/useLocale';
import { useToast } from '@/hooks/useToast';
import { parseWholeNumber } from '@/utils/parseWholeNumber';

const MIN_WIDTH = 30;
const CHARACTER_WIDTH = 12;
const MAX_TEXT_LENGTH = 8;

type StepperInputProps = {
  name: string;
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
  onErrorChange?(message: string | undefined): void;
};

type Draft = { text: string; initialValue: number; isInvalid: boolean };

/** Applies each valid keystroke at once. Invalid text restores the value from before the edit. */
export function StepperInput({
  name,
  value,
  min,
  max,
  onChange,
  onErrorChange,
}: StepperInputProps): ReactNode {
  const { t } = useLocale();
  const { showError } = useToast();
  const [draft, setDraft] = useState<Draft>();
  const text = draft?.text ?? String(value);

  function reportError(message: string | undefined): void {
    if (onErrorChange) onErrorChange(message);
    else if (message) showError(message);
  }

  function discardDraft(): void {
    setDraft(undefined);
    reportError(undefined);
  }

  function handleChangeText(nextText: string): void {
    const initialValue = draft?.initialValue ?? value;
    const { value: parsedValue = min, error } = parseWholeNumber(nextText, max);
    const isInvalid = error !== undefined && error !== 'empty';
    reportError(isInvalid ? t(`common.numberErrors.${error}`, { max }) : undefined);
    setDraft({ text: nextText.slice(0, MAX_TEXT_LENGTH), initialValue, isInvalid });
    onChange(isInvalid ? initialValue : Math.max(min, parsedValue));
  }

  return (
    <TextInput
      aria-label={name}
      value={text}
      onChangeText={handleChangeText}
      onBlur={discardDraft}
      inputMode="numeric"
      returnKeyType="done"
      selectTextOnFocus
      selectionColor={COLORS.primary}
      maxFontSizeMultiplier={1.15}
      className={`h-11 p-0 text-center font-semibold text-[16px] outline-none ${draft?.isInvalid ? 'text-error' : 'text-foreground'}`}
      style={{ width: Math.max(MIN_WIDTH, text.length * CHARACTER_WIDTH) }}
    />
  );
}
