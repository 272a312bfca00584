import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { MAX_BUILD_NAME_LENGTH, parseBuildName } from '@/domain/builds/buildName';
import { useLocale } from '@/hooks/useLocale';
import { countCharacters } from '@/utils/textLength';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

/** Android shows no keyboard for a field that is focused before its modal's window, as by `autoFocus`. */
const FOCUS_DELAY_MS = 250;

type BuildNameDialogProps = {
  title: string;
  initialName?: string;
  /** The names that other builds already have. */
  otherNames: readonly string[];
  onSubmit(name: string): void;
  onClose(): void;
};

export function BuildNameDialog({
  title,
  initialName = '',
  otherNames,
  onSubmit,
  onClose,
}: BuildNameDialogProps): ReactNode {
  const { t } = useLocale();
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { name, error } = parseBuildName(text, otherNames);
  const visibleError = isSubmitted || error === 'tooLong' ? error : undefined;

  useEffect(() => {
    const timer = setTimeout(() => inputRef.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function submitName(): void {
    setIsSubmitted(true);
    if (name === undefined) return;
    onSubmit(name);
    onClose();
  }

  return (
    <ConfirmDialog
      isOpen
      title={title}
      confirmLabel={t('common.save')}
      onConfirm={submitName}
      onClose={onClose}
    >
      <TextField
        ref={inputRef}
        label={t('builds.nameLabel')}
        detail={t('forms.characterCount', {
          current: countCharacters(text.trim()),
          max: MAX_BUILD_NAME_LENGTH,
        })}
        error={
          visibleError && t(`builds.nameErrors.${visibleError}`, { max: MAX_BUILD_NAME_LENGTH })
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={submitName}
        returnKeyType="done"
        submitBehavior="submit"
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}
