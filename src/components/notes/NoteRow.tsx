import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { parseNoteLink } from '@/domain/notes/noteContent';
import { getNoteExcerpt } from '@/domain/notes/noteExcerpt';
import { useLocale } from '@/hooks/useLocale';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { Locale } from '@/i18n/locale';
import { useNoteDraft } from '@/stores/noteDraftStore';
import type { NoteRevision } from '@/types/note';

import { NoteLinkIcon } from './NoteLinkIcon';
import { NoteLinkName } from './NoteLinkName';
import type { LinkTargets } from './useLinkTargets';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

function formatUpdateTime(
  { formatDate, formatTime }: Locale,
  updatedAt: string,
  nowMs: number,
): string {
  if (isSameDay(updatedAt, nowMs)) return formatTime(updatedAt);
  if (isSameYear(updatedAt, nowMs)) return formatDate(updatedAt);
  return formatDate(updatedAt, { day: 'numeric', month: 'short', year: 'numeric' });
}

type NoteRowProps = {
  note: NoteRevision;
  nowMs: number;
  /** Moves the excerpt to the matching part of the body. */
  query?: string;
  /** Without them the row does not show the note's link. */
  linkTargets?: LinkTargets;
};

/** Its background is translucent, so that it is visible both on a screen and on a sheet. */
export function NoteRow({ note, nowMs, query = '', linkTargets }: NoteRowProps): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const openScreen = useOpenScreen();
  const isDraft = useNoteDraft(note.id) !== undefined;
  const link = parseNoteLink(note);
  const excerpt = getNoteExcerpt(note.body, query);
  return (
    <Touchable
      testID="note-row"
      onPress={() => openScreen('NoteEditor', { noteId: note.id })}
      className="flex-row items-start gap-3 rounded-row bg-foreground/[0.08] p-3"
    >
      {link && linkTargets ? (
        <NoteLinkIcon link={link} targets={linkTargets} />
      ) : (
        <IconTile icon="notebook-outline" color="primary" />
      )}
      <View className="flex-1 gap-1">
        <Text variant="row" numberOfLines={3}>
          {note.title.trim() || t('notes.untitled')}
        </Text>
        {excerpt !== '' && (
          <Text variant="secondary" numberOfLines={2}>
            {excerpt}
          </Text>
        )}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          {isDraft && <Chip icon="pencil" color="warning" label={t('notes.draft.label')} />}
          {link && linkTargets && (
            <NoteLinkName link={link} targets={linkTargets} variant="caption" />
          )}
          <Text variant="caption" color="muted">
            {formatUpdateTime(locale, note.updatedAt, nowMs)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}
