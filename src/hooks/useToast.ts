import { toast } from 'sonner-native';

import { createRecordId } from '@/utils/createRecordId';

import { useLocale } from './useLocale';

const UNDO_DURATION_MS = 7000;

type Toasts = {
  showSuccess(message: string): void;
  /** Shown at the top, where the keyboard cannot cover it. */
  showError(message: string): void;
  showUndo(message: string, undoChange: () => void): void;
};

/** A toast's button stays tappable during the exit animation, so dismissal alone does not disable it. */
const undoableToastIds = new Set<string>();

/** Disables and dismisses every Undo, for when the data that it would restore is obsolete. */
export function discardUndoToasts(): void {
  for (const id of undoableToastIds) toast.dismiss(id);
  undoableToastIds.clear();
}

export function useToast(): Toasts {
  const { t } = useLocale();

  function showUndo(message: string, undoChange: () => void): void {
    const id = createRecordId();
    undoableToastIds.add(id);
    const onClick = (): void => {
      if (undoableToastIds.delete(id)) undoChange();
      toast.dismiss(id);
    };
    toast.success(message, {
      id,
      duration: UNDO_DURATION_MS,
      action: { label: t('common.undo'), onClick },
    });
  }

  return {
    showSuccess: (message) => void toast.success(message),
    showError: (message) => void toast.error(message, { id: message, position: 'top-center' }),
    showUndo,
  };
}
