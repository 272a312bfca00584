import type { Attachment } from '@/types/weapon';

import type { FetchedDataset } from '../gameDataSource';
import type { JsonClient } from '../jsonClient';

export async function fetchAttachments(_client: JsonClient): Promise<FetchedDataset<Attachment>> {
  return { records: [] };
}
