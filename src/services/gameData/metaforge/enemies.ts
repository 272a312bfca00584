import type { Enemy } from '@/types/enemy';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchEnemies(_client: JsonClient): Promise<FetchedDataset<Enemy>> {
  return { records: [] };
}
