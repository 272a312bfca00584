import type { Trader } from '@/types/trader';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchRotatingTraders(_client: JsonClient): Promise<FetchedDataset<Trader>> {
  return { records: [] };
}
