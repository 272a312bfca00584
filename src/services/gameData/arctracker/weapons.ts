import type { Weapon } from '@/types/weapon';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchWeapons(_client: JsonClient): Promise<FetchedDataset<Weapon>> {
  return { records: [] };
}
