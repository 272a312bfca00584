import type { KeyValueStorage } from '@/services/storage/keyValueStorage';

import { parseQuery, parseScenario, setScenario } from './scenario';
import { seedPlayerStorage } from './seedPlayer';

/** Applies the scenario in the query of `url`. With `player=midGame` it also seeds `storage`. */
export async function applyLaunchUrl(url: string, storage: KeyValueStorage): Promise<void> {
  setScenario(parseScenario(url));
  if (parseQuery(url).get('player') === 'midGame') await seedPlayerStorage(storage);
}
