import snakeCase from 'lodash/snakeCase';

import type { TraderIdentity } from '@/types/trader';

import { IMAGES_URL } from './urls';

/** Current trader names by the former names that the sources still use. */
const CURRENT_NAMES = new Map([['Ermal', 'Cassio']]);

const PORTRAIT_FILES = new Map([
  ['apollo', 'apollo.png'],
  ['celeste', 'celeste.png'],
  ['lance', 'lance.png'],
  ['shani', 'shani.png'],
  ['tian_wen', 'tianwen.png'],
]);

const ORDERED_TRADER_IDS = ['celeste', 'shani', 'tian_wen', 'apollo', 'lance'];

export function getTraderIdentity(wireName: string): TraderIdentity {
  const name = CURRENT_NAMES.get(wireName) ?? wireName;
  const id = snakeCase(name);
  const portraitFile = PORTRAIT_FILES.get(id);
  return { id, name, portraitUrl: portraitFile && `${IMAGES_URL}/traders/${portraitFile}` };
}

/** Returns the sort key of a trader. The source defines no order; an unknown trader sorts last. */
export function getTraderSortIndex({ id }: TraderIdentity): number {
  const index = ORDERED_TRADER_IDS.indexOf(id);
  return index === -1 ? ORDERED_TRADER_IDS.length : index;
}
