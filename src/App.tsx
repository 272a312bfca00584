import './global.css';

import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { StorageFaultDialog } from '@/components/StorageFaultDialog';
import { ToastHost } from '@/components/ui/ToastHost';
import { COLORS } from '@/constants/theme';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useAutomaticSync } from '@/hooks/useAutomaticSync';
import { CatalogContext, useCatalogValue } from '@/hooks/useCatalog';
import { useCurrentLocale } from '@/hooks/useCurrentLocale';
import { LocaleContext } from '@/hooks/useLocale';
import { useNetworkMonitor } from '@/hooks/useNetworkMonitor';
import { OwnershipStatusContext, useOwnershipCheck } from '@/hooks/useOwnershipCheck';
import { useReferenceReconciliation } from '@/hooks/useReferenceReconciliation';
import { type Runtime, RuntimeContext } from '@/hooks/useRuntime';
import { AppNavigation } from '@/navigation/AppNavigation';
import { SettingsFooterContext } from '@/screens/settings/SettingsFooterContext';
import type { Services } from '@/services/services';
import { LAUNCH_DATASETS } from '@/services/sync/datasets';
import { createDatasetSync } from '@/services/sync/datasetSync';
import { createPlayerData } from '@/stores/persistence/playerData';
import { reportStorageFault } from '@/stores/storageFaultStore';

void SplashScreen.preventAutoHideAsync();

function createRuntime(services: Services): Runtime {
  return {
    services,
    datasetSync: createDatasetSync(services),
    playerData: createPlayerData(services.storage, reportStorageFault),
  };
}

/** Mounted after hydration, so no effect below it can write over stored player data. */
function HydratedApp(): ReactNode {
  useNetworkMonitor();
  useAutomaticSync(LAUNCH_DATASETS);
  useReferenceReconciliation();
  const ownershipStatus = useOwnershipCheck();
  const catalog = useCatalogValue();
  return (
    <CatalogContext value={catalog}>
      <OwnershipStatusContext value={ownershipStatus}>
        <AppNavigation />
      </OwnershipStatusContext>
      <StorageFaultDialog />
      <ToastHost />
    </CatalogContext>
  );
}

type AppProps = {
  services: Services;
  /** Rendered at the end of the Settings screen. */
  settingsFooter?: ReactNode;
};

export function App({ services, settingsFooter }: AppProps): ReactNode {
  const [runtime] = useState(() => createRuntime(services));
  const isReady = useAppStartup(runtime.playerData);
  const locale = useCurrentLocale();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <QueryClientProvider client={runtime.datasetSync.queryClient}>
            <LocaleContext value={locale}>
              <SettingsFooterContext value={settingsFooter}>
                <ErrorBoundary>{isReady && <HydratedApp />}</ErrorBoundary>
              </SettingsFooterContext>
            </LocaleContext>
          </QueryClientProvider>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
