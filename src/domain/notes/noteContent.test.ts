import { listLatestRevisions, mapNoteReferences, parseNoteLink } from './noteContent';
import { createNote } from '../../../tests/support/playerRecords';

it.each([{ linkType: 'constructor', linkId: 'docks' }, { linkType: 'map' }, { linkId: 'docks' }])(
  'parses no link from %j',
  (params) => {
    expect(parseNoteLink(params)).toBeUndefined();
  },
);

it('maps the linked id with its link type', () => {
  const note = createNote({ linkType: 'enemy', linkId: 'gnat' });

  expect(mapNoteReferences(note, (kind, id) => `${kind}_${id}`).linkId).toBe('enemy_gnat');
});

describe('listLatestRevisions', () => {
  const olderNote = createNote({ id: 'older', updatedAt: '2026-11-01T00:00:00Z' });
  const newerNote = createNote({ id: 'newer', updatedAt: '2026-11-03T00:00:00Z' });

  it('lists notes newest first', () => {
    expect(listLatestRevisions([olderNote, newerNote], [])).toEqual([newerNote, olderNote]);
  });

  it('lists a draft first, instead of its saved note', () => {
    const draft = { ...olderNote, body: 'Edited', updatedAt: '2026-11-02T00:00:00Z' };

    expect(listLatestRevisions([olderNote, newerNote], [draft])).toEqual([draft, newerNote]);
  });
});
