import compact from 'lodash/compact';
import { memoizeOne } from 'memoize-one';

import {
  buildMentionIndex,
  listMentions,
  type Mention,
  type MentionIndex,
} from '@/domain/mentions';
import { listProseMentions, type ProseMention } from '@/domain/proseMentions';
import { DATASETS } from '@/services/sync/datasets';

import { useCatalog } from './useCatalog';
import { useDataset } from './useDataset';

// Every caller passes the same datasets, so the index is built once.
const getMentionIndex = memoizeOne(buildMentionIndex);

function useMentionIndex(): MentionIndex {
  const catalog = useCatalog();
  const enemies = useDataset(DATASETS.enemies);
  const maps = useDataset(DATASETS.maps);
  return getMentionIndex(catalog, enemies, maps);
}

export function useMentions(englishTexts: readonly string[]): Mention[] {
  return listMentions(englishTexts, useMentionIndex());
}

/** Returns the records that the sentences in `englishTexts` name, except for `excludedIds`. */
export function useProseMentions(
  englishTexts: readonly (string | undefined)[],
  excludedIds: readonly string[] = [],
): ProseMention[] {
  const { traders } = useCatalog();
  const mentions = listProseMentions(compact(englishTexts), useMentionIndex(), traders);
  return mentions.filter(({ id }) => !excludedIds.includes(id));
}
