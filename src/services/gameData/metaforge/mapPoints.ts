import type { MapPoint } from '@/types/map';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchMapPoints(
  _client: JsonClient,
  _mapId: string,
): Promise<FetchedDataset<MapPoint>> {
  return { records: [] };
}
