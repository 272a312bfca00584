import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { discardUndoToasts, useToast } from '@/hooks/useToast';

export function ClearDataCard(): ReactNode {
  const { t } = useLocale();
  const { playerData } = useRuntime();
  const { showSuccess } = useToast();
  const [dialogState, setDialogState] = useState<'closed' | 'open' | 'failed'>('closed');

  async function clearData(): Promise<void> {
    discardUndoToasts();
    if (!(await playerData.clearPlayerData())) return setDialogState('failed');
    setDialogState('closed');
    showSuccess(t('settings.yourData.clearedToast'));
  }

  return (
    <>
      <Card tint="error" className="gap-3 p-4">
        <Text variant="secondary" color="foreground">
          {t('settings.yourData.privacy')}
        </Text>
        <Button
          label={t('settings.yourData.clear')}
          variant="destructive"
          onPress={() => setDialogState('open')}
        />
      </Card>
      <ConfirmDialog
        isOpen={dialogState !== 'closed'}
        title={t('settings.yourData.confirmTitle')}
        message={t('settings.yourData.confirmMessage')}
        confirmLabel={t('settings.yourData.confirm')}
        isDestructive
        onConfirm={clearData}
        onClose={() => setDialogState('closed')}
      >
        {dialogState === 'failed' && (
          <Text role="alert" variant="label" color="error">
            {t('settings.yourData.failed')}
          </Text>
        )}
      </ConfirmDialog>
    </>
  );
}
