import type { ReactNode } from 'react';

import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import { setStorageFault, useStorageFaultStore } from '@/stores/storageFaultStore';

import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';

/** Tells the player that saved data could not be read or written. */
export function StorageFaultDialog(): ReactNode {
  const { t } = useLocale();
  const { playerData } = useRuntime();
  const fault = useStorageFaultStore((state) => state.fault);
  if (!fault) return null;

  const closeDialog = (): void => setStorageFault(undefined);

  function retryWrites(): void {
    closeDialog();
    void playerData.flushWrites();
  }

  const isWriteFault = fault === 'writeFailed';
  return (
    <Dialog
      isOpen
      title={
        isWriteFault ? t('common.storageFaults.writeTitle') : t('common.storageFaults.readTitle')
      }
      message={t(`common.storageFaults.${fault}`)}
      onClose={closeDialog}
    >
      {isWriteFault && <Button label={t('common.retry')} icon="refresh" onPress={retryWrites} />}
      <Button label={t('common.close')} variant="secondary" onPress={closeDialog} />
    </Dialog>
  );
}
