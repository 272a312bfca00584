import type { ReactNode } from 'react';

type LinkedNotesProps = { linkType: 'map' | 'item' | 'enemy'; linkId: string };

/** A section with the notes linked to one game record, and an "Add a note" button. */
export function LinkedNotes(_props: LinkedNotesProps): ReactNode {
  return null;
}
