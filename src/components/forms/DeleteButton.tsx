import { type ReactNode, useState } from 'react';

import { useLocale } from '@/hooks/useLocale';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';

export type DeleteButtonProps = {
  accessibilityLabel: string;
  dialogTitle: string;
  dialogMessage: string;
  onDelete(): void;
};

/** A header button that asks for confirmation before it calls `onDelete`. */
export function DeleteButton({
  accessibilityLabel,
  dialogTitle,
  dialogMessage,
  onDelete,
}: DeleteButtonProps): ReactNode {
  const { t } = useLocale();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    onDelete();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        accessibilityLabel={accessibilityLabel}
        onPress={() => setIsDialogOpen(true)}
      />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title={dialogTitle}
        message={dialogMessage}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={confirmDeletion}
        onClose={() => setIsDialogOpen(false)}
      />
    </>
  );
}
