import { type ReactNode, useState } from 'react';

import { NoteLinkIcon } from '@/components/notes/NoteLinkIcon';
import { useLinkTargets } from '@/components/notes/useLinkTargets';
import { ChipButton } from '@/components/ui/ChipButton';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { NoResultsState } from '@/components/ui/NoResultsState';
import { SearchField } from '@/components/ui/SearchField';
import { useLocale } from '@/hooks/useLocale';
import { NOTE_LINK_TYPES, type NoteLink, type NoteLinkType } from '@/types/note';

import { useLinkOptions } from './useLinkOptions';

type LinkPickerSheetProps = { isOpen: boolean; onClose(): void; onSelect(link: NoteLink): void };

export function LinkPickerSheet({ isOpen, onClose, onSelect }: LinkPickerSheetProps): ReactNode {
  const { t, localizeText } = useLocale();
  const targets = useLinkTargets();
  const [query, setQuery] = useState('');
  const [selectedType, setSelectedType] = useState<NoteLinkType>();
  const appliedQuery = query.trim();
  const options = useLinkOptions(appliedQuery, selectedType);

  function clearFilters(): void {
    setQuery('');
    setSelectedType(undefined);
  }

  function selectLink(link: NoteLink): void {
    onSelect(link);
    onClose();
  }

  return (
    <ListSheet
      title={t('notes.link.pickerTitle')}
      isOpen={isOpen}
      onClose={onClose}
      rows={options}
      getRowKey={({ link }) => `${link.linkType}:${link.linkId}`}
      renderRow={({ link, name }) => (
        <ListRow
          title={localizeText(name)}
          subtitle={t(`notes.link.types.${link.linkType}`)}
          leading={<NoteLinkIcon link={link} targets={targets} />}
          hasChevron={false}
          onPress={() => selectLink(link)}
        />
      )}
      controls={
        <>
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('notes.link.searchPlaceholder')}
          />
          <ChipRow>
            {[undefined, ...NOTE_LINK_TYPES].map((linkType) => (
              <ChipButton
                key={linkType ?? 'all'}
                role="radio"
                label={linkType ? t(`notes.link.filters.${linkType}`) : t('notes.link.all')}
                isSelected={linkType === selectedType}
                onPress={() => setSelectedType(linkType)}
              />
            ))}
          </ChipRow>
        </>
      }
      emptyState={
        appliedQuery === '' ? (
          <EmptyState
            icon="cloud-download-outline"
            title={t('notes.link.unavailable.title')}
            message={t('notes.link.unavailable.message')}
          />
        ) : (
          <NoResultsState onClearFilters={clearFilters} />
        )
      }
    />
  );
}
