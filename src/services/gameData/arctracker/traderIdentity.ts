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

export function getTraderIdentity(wireName: string): TraderIdentity {
  const name = CURRENT_NAMES.get(wireName) ?? wireName;
  const id = snakeCase(name);
  const portraitFile = PORTRAIT_FILES.get(id);
  return { id, name, portraitUrl: portraitFile && `${IMAGES_URL}/traders/${portraitFile}` };
}
