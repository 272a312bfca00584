import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useLocale } from '@/hooks/useLocale';
import { useRuntime } from '@/hooks/useRuntime';
import type { StorageFault } from '@/services/storage/storageFault';
import { dismissStorageFault, useStorageFaultStore } from '@/stores/storageFaultStore';

import { Button } from './ui/Button';
import { Dialog } from './ui/Dialog';

const TEXT_KEYS = {
  invalidValue: { title: 'readTitle', message: 'invalidValue' },
  newerVersion: { title: 'readTitle', message: 'newerVersion' },
  readFailed: { title: 'readTitle', message: 'readFailed' },
  writeFailed: { title: 'writeTitle', message: 'writeFailed' },
  writeBlocked: { title: 'writeTitle', message: 'readFailed' },
} as const satisfies Record<StorageFault, { title: string; message: string }>;

/** Tells the player that saved data could not be read or written. */
export function StorageFaultDialog(): ReactNode {
  const { t } = useLocale();
  const { playerData } = useRuntime();
  const fault = useStorageFaultStore(({ faults }) => faults[0]);

  function retryWrites(): void {
    dismissStorageFault('writeFailed');
    void playerData.flushWrites();
  }

  // The player leaves the app to free up storage.
  useForegroundEffect(retryWrites);

  if (!fault) return null;

  const closeDialog = (): void => dismissStorageFault(fault);
  return (
    <Dialog
      isOpen
      title={t(`common.storageFaults.${TEXT_KEYS[fault].title}`)}
      message={t(`common.storageFaults.${TEXT_KEYS[fault].message}`)}
      onClose={closeDialog}
    >
      <View className="gap-2">
        {fault === 'writeFailed' && (
          <Button label={t('common.retry')} icon="refresh" onPress={retryWrites} />
        )}
        <Button label={t('common.close')} variant="secondary" onPress={closeDialog} />
      </View>
    </Dialog>
  );
}
