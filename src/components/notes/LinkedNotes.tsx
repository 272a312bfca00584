import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useOpenScreen } from '@/hooks/useOpenScreen';
import type { NoteLink } from '@/types/note';

import { NoteRow } from './NoteRow';
import { useLatestRevisions } from './useLatestRevisions';
import { Button } from '../ui/Button';
import { ListSheet } from '../ui/ListSheet';
import { Section } from '../ui/Section';

const PREVIEW_ROW_COUNT = 3;

type LinkedNotesProps = NoteLink;

/** A section with the notes linked to one game record, and an "Add a note" button. */
export function LinkedNotes({ linkType, linkId }: LinkedNotesProps): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const nowMs = useNow(MINUTE_MS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const notes = useLatestRevisions().filter(
    (note) => note.linkType === linkType && note.linkId === linkId,
  );
  const hasMoreNotes = notes.length > PREVIEW_ROW_COUNT;
  return (
    <Section
      title={t('notes.title')}
      detail={hasMoreNotes ? t('common.seeAll', { total: notes.length }) : undefined}
      onPressDetail={() => setIsSheetOpen(true)}
    >
      {notes.slice(0, PREVIEW_ROW_COUNT).map((note) => (
        <NoteRow key={note.id} note={note} nowMs={nowMs} />
      ))}
      <Button
        label={t('common.addNote')}
        icon="notebook-plus-outline"
        variant="secondary"
        onPress={() => openScreen('NoteEditor', { linkType, linkId })}
      />
      <ListSheet
        title={t('notes.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        rows={notes}
        getRowKey={({ id }) => id}
        renderRow={(note) => (
          <View className="px-4 pb-2">
            <NoteRow note={note} nowMs={nowMs} />
          </View>
        )}
      />
    </Section>
  );
}
