import { memoizeOne } from 'memoize-one';

import { buildOfferIndex, type OfferIndex } from '@/domain/traders/offerIndex';

import { useCatalog } from './useCatalog';

// Every subscriber passes the same catalog, so the index is built once per catalog.
const getOfferIndex = memoizeOne(buildOfferIndex);

export function useOfferIndex(): OfferIndex {
  return getOfferIndex(useCatalog());
}
