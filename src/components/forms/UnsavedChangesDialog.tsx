import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '@/hooks/useLocale';
import type { NavigationGuard } from '@/hooks/useNavigationGuard';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

type UnsavedChangesDialogProps = PropsWithChildren<{ guard: NavigationGuard; onDiscard(): void }>;

/** Opens when `guard` blocks a navigation. Its children are additional buttons. */
export function UnsavedChangesDialog({
  guard,
  onDiscard,
  children,
}: UnsavedChangesDialogProps): ReactNode {
  const { t } = useLocale();
  return (
    <Dialog
      isOpen={guard.isBlocking}
      title={t('forms.unsavedChanges.title')}
      message={t('forms.unsavedChanges.message')}
      onClose={guard.cancelNavigation}
    >
      <View className="gap-2">
        <Button label={t('forms.unsavedChanges.keepEditing')} onPress={guard.cancelNavigation} />
        {children}
        <Button
          label={t('forms.unsavedChanges.discard')}
          variant="destructive"
          onPress={onDiscard}
        />
      </View>
    </Dialog>
  );
}
