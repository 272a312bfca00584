import { useMemo } from 'react';

import { useDataset } from '@/hooks/useDataset';
import { useItemSearch } from '@/hooks/useItemSearch';
import { getLocalizedNames, useSearch } from '@/hooks/useSearch';
import { DATASETS } from '@/services/sync/datasets';
import type { LocalizedText } from '@/types/language';
import type { NoteLink, NoteLinkType } from '@/types/note';
import type { NamedRecord } from '@/types/record';

type LinkOption = { link: NoteLink; name: LocalizedText };

function createOptions(linkType: NoteLinkType, records: readonly NamedRecord[]): LinkOption[] {
  return records.map(({ id, name }) => ({ link: { linkType, linkId: id }, name }));
}

/** Returns the maps, enemies and items that match `query`, best first; only those of `linkType` if given. */
export function useLinkOptions(
  query: string,
  linkType: NoteLinkType | undefined,
): readonly LinkOption[] {
  const maps = useDataset(DATASETS.maps);
  const enemies = useDataset(DATASETS.enemies);
  const sortedItems = useItemSearch('');
  const options = useMemo(
    () =>
      [
        ...createOptions('map', maps),
        ...createOptions('enemy', enemies),
        ...createOptions('item', sortedItems),
      ].filter(({ link }) => !linkType || link.linkType === linkType),
    [maps, enemies, sortedItems, linkType],
  );
  return useSearch(options, query, getLocalizedNames);
}
