import memoize from 'lodash/memoize';

import type { MapPoint } from '@/types/map';

import type { DatasetDefinition } from './datasets';
import { decodeMapPoint, encodeMapPoint } from './mapPointCodec';

/** Returns the dataset of the points of `mapId`; the same object on every call. */
export const getMapPointsDataset = memoize((mapId: string): DatasetDefinition<MapPoint> => ({
  name: `mapPoints/${mapId}`,
  sourceId: 'metaforge',
  fetchDataset: (source) => source.fetchMapPoints(mapId),
  codec: { encodeRecord: encodeMapPoint, decodeRecord: decodeMapPoint },
}));
