import { useLocale } from '@/hooks/useLocale';
import { useNoteDraftStore } from '@/stores/noteDraftStore';
import { useNoteStore } from '@/stores/noteStore';

/** Drafts take precedence, so that Home shows the unsaved text left by a force-close. */
export function useNotesSummary(): string {
  const { t } = useLocale();
  const noteCount = useNoteStore(({ records }) => records.length);
  const draftCount = useNoteDraftStore(({ records }) => records.length);
  if (draftCount > 0) return t('notes.draft.count', { count: draftCount });
  return noteCount > 0 ? t('notes.count', { count: noteCount }) : t('notes.emptySummary');
}
