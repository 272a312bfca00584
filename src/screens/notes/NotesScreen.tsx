import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { NoteRow } from '@/components/notes/NoteRow';
import { useLatestRevisions } from '@/components/notes/useLatestRevisions';
import { useLinkTargets } from '@/components/notes/useLinkTargets';
import { Screen } from '@/components/Screen';
import { SearchableList } from '@/components/SearchableList';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { FullScreenState } from '@/components/ui/FullScreenState';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { MINUTE_MS } from '@/constants/time';
import { useLocale } from '@/hooks/useLocale';
import { useNow } from '@/hooks/useNow';
import { useOpenScreen } from '@/hooks/useOpenScreen';

import { useNoteSearch } from './useNoteSearch';

export function NotesScreen(): ReactNode {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const nowMs = useNow(MINUTE_MS);
  const [query, setQuery] = useState('');
  const [isFieldFocused, setIsFieldFocused] = useState(false);
  const appliedQuery = query.trim();
  const allNotes = useLatestRevisions();
  const linkTargets = useLinkTargets();
  const notes = useNoteSearch(allNotes, linkTargets, appliedQuery);
  const createAction: ButtonProps = {
    label: t('notes.newNote'),
    icon: 'plus',
    onPress: () => openScreen('NoteEditor'),
  };

  if (allNotes.length === 0 && query === '') {
    return (
      <Screen title={t('notes.title')}>
        <FullScreenState
          icon="notebook-outline"
          title={t('notes.empty.title')}
          message={t('notes.empty.message')}
          action={createAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('notes.title')}
      footer={appliedQuery === '' && <Button className="flex-1" {...createAction} />}
    >
      <View className="gap-3 px-4 pb-2 pt-3">
        <SearchField
          value={query}
          onChangeText={setQuery}
          onFocus={() => setIsFieldFocused(true)}
          onBlur={() => setIsFieldFocused(false)}
          placeholder={t('notes.searchPlaceholder')}
        />
        <Text variant="section" aria-live="polite" className="px-1">
          {t('notes.count', { count: notes.length })}
        </Text>
      </View>
      <SearchableList
        isSearching={appliedQuery !== ''}
        isSearchExpected={isFieldFocused}
        query={appliedQuery}
        data={notes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NoteRow note={item} nowMs={nowMs} query={appliedQuery} linkTargets={linkTargets} />
        )}
        scrollResetKey={notes[0]?.id}
        ListEmptyComponent={<NoResultsState onClearFilters={() => setQuery('')} />}
      />
    </Screen>
  );
}
