import maxBy from 'lodash/maxBy';
import { type ReactNode, type RefObject, useState } from 'react';

import { FormScrollView, type FormScrollViewHandle } from '@/components/forms/FormScrollView';
import { LimitedTextField } from '@/components/forms/LimitedTextField';
import { Chip } from '@/components/ui/Chip';
import { parseNoteLink } from '@/domain/notes/noteContent';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '@/domain/notes/noteRules';
import { useLocale } from '@/hooks/useLocale';
import { useNoteDraft, useNoteDraftStore } from '@/stores/noteDraftStore';
import type { NoteContent } from '@/types/note';

import { DraftOffer } from './DraftOffer';
import { LinkField } from './LinkField';

type NoteFieldsProps = {
  formRef: RefObject<FormScrollViewHandle | null>;
  noteId: string;
  content: NoteContent;
  titleError: string | undefined;
  isReadOnly: boolean;
  onChange(changes: Partial<NoteContent>): void;
};

export function NoteFields({
  formRef,
  noteId,
  content,
  titleError,
  isReadOnly,
  onChange,
}: NoteFieldsProps): ReactNode {
  const { t } = useLocale();
  const [wasDraftRestored] = useState(useNoteDraft(noteId) !== undefined);
  const otherDraft = useNoteDraftStore(({ records }) =>
    maxBy(
      records.filter(({ id }) => id !== noteId),
      'updatedAt',
    ),
  );
  return (
    <FormScrollView
      ref={formRef}
      fields={{
        draftNotice: wasDraftRestored ? (
          <Chip
            icon="history"
            color="warning"
            label={t('notes.draft.restored')}
            className="self-start"
          />
        ) : (
          otherDraft && <DraftOffer draft={otherDraft} />
        ),
        title: (
          <LimitedTextField
            label={t('notes.form.title')}
            value={content.title}
            placeholder={t('notes.form.titlePlaceholder')}
            characterLimit={MAX_TITLE_LENGTH}
            error={titleError}
            readOnly={isReadOnly}
            returnKeyType="done"
            onChangeText={(title) => onChange({ title })}
            onFocus={() => formRef.current?.revealField('title')}
          />
        ),
        link: (
          <LinkField
            link={parseNoteLink(content)}
            onChange={(link) => onChange({ linkType: link?.linkType, linkId: link?.linkId })}
          />
        ),
        body: (
          <LimitedTextField
            label={t('notes.form.body')}
            value={content.body}
            placeholder={t('notes.form.bodyPlaceholder')}
            characterLimit={MAX_BODY_LENGTH}
            multilineHeight={400}
            readOnly={isReadOnly}
            onChangeText={(body) => onChange({ body })}
            onFocus={() => formRef.current?.revealField('body')}
          />
        ),
      }}
    />
  );
}
