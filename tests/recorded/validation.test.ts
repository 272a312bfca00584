import { LAUNCH_DATASETS } from '@/services/sync/datasets';

import { createRecordedGameData } from '../support/stubbedGameData';

it.each(LAUNCH_DATASETS)('rejects no recorded record of $name', async (dataset) => {
  const fetchedDataset = await dataset.fetchDataset(createRecordedGameData());

  expect(fetchedDataset?.invalidRecordIds ?? []).toEqual([]);
});
