import { type ReactNode, useState } from 'react';

import { MAX_BUILD_NAME_LENGTH, parseBuildName } from '@/domain/builds/buildName';
import { useLocale } from '@/hooks/useLocale';
import { countCharacters } from '@/utils/textLength';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { TextField } from '../ui/TextField';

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
  const [text, setText] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { name, error } = parseBuildName(text, otherNames);
  const visibleError = isSubmitted || error === 'tooLong' ? error : undefined;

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
        autoFocus
        selectTextOnFocus
      />
    </ConfirmDialog>
  );
}
