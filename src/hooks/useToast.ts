import once from 'lodash/once';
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

export function useToast(): Toasts {
  const { t } = useLocale();

  function showUndo(message: string, undoChange: () => void): void {
    // The button stays tappable during the exit animation, and a change must be reverted only once.
    const undoOnce = once(undoChange);
    const id = createRecordId();
    const onClick = (): void => {
      undoOnce();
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
