import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';

type ConfirmDialogProps = DialogProps & {
  confirmLabel: string;
  /** Does not close the dialog, so that the caller can keep it open on a validation error. */
  onConfirm(): void;
  isDestructive?: boolean;
};

export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  isDestructive = false,
  children,
  ...dialogProps
}: PropsWithChildren<ConfirmDialogProps>): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog {...dialogProps}>
      {children}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={t('common.cancel')} variant="secondary" onPress={dialogProps.onClose} />
      </View>
    </Dialog>
  );
}
