import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import type { LinkTargets } from '@/components/notes/useLinkTargets';
import { parseNoteLink } from '@/domain/notes/noteContent';
import { cacheNoteBodies, searchNotes } from '@/domain/notes/noteSearch';
import { buildSearchIndex } from '@/domain/search/searchIndex';
import { useLocale } from '@/hooks/useLocale';
import { getLocalizedNames } from '@/hooks/useSearch';
import type { NoteRevision } from '@/types/note';

/** Small enough to be normalized within one frame without a JIT. */
const BATCH_CHARACTER_COUNT = 50_000;

/** Normalizes the bodies of `notes` in batches, so that the first keystroke does not have to. */
function useBodyCaching(notes: readonly NoteRevision[]): void {
  useEffect(() => {
    function cacheNextBatch(): void {
      if (!cacheNoteBodies(notes, BATCH_CHARACTER_COUNT)) timer = setTimeout(cacheNextBatch);
    }
    let timer = setTimeout(cacheNextBatch);
    return () => clearTimeout(timer);
  }, [notes]);
}

/** Returns the `notes` whose title, linked name or body matches `query`; all of them if it is empty. */
export function useNoteSearch(
  notes: readonly NoteRevision[],
  targets: LinkTargets,
  query: string,
): readonly NoteRevision[] {
  const locale = useLocale();
  // Built before the first keystroke, but not for each change that the editor on top makes to `notes`.
  const isIndexNeeded = useIsFocused() || query !== '';
  useBodyCaching(notes);

  const titleIndex = useMemo(() => {
    if (!isIndexNeeded) return undefined;
    return buildSearchIndex(notes, (note) => {
      const link = parseNoteLink(note);
      const target = link && targets[link.linkType].get(link.linkId);
      return target ? [note.title, ...getLocalizedNames(target, locale)] : [note.title];
    });
  }, [isIndexNeeded, notes, targets, locale]);

  return useMemo(
    () => (titleIndex && query !== '' ? searchNotes(titleIndex, query) : notes),
    [titleIndex, query, notes],
  );
}
