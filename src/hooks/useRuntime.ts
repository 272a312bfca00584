import { createContext, useContext } from 'react';

import type { Services } from '@/services/services';
import type { DatasetSync } from '@/services/sync/datasetSync';
import type { PlayerData } from '@/stores/persistence/playerData';

/** The injected services and the long-lived objects that `App` builds on them. */
export type Runtime = { services: Services; datasetSync: DatasetSync; playerData: PlayerData };

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('useRuntime was called outside RuntimeContext');
  return runtime;
}
