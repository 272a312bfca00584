import type { Trial } from '@/types/trial';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchTrials(_client: JsonClient): Promise<FetchedDataset<Trial>> {
  return { records: [] };
}
