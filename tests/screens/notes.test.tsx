import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import type { FieldNote } from '@/types/note';

import {
  createCollectionValues,
  createNote,
  createSeededStorage,
  readCollection,
} from '../support/playerRecords';
import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';

const REMOVED_ITEM_NAMES = { 'item:old_lantern': { englishName: 'Old Lantern', homonymIds: [] } };
const VISE_LINK = { linkType: 'item', linkId: 'bench_vise' } as const;
const LANTERN_NOTE = createNote({ linkType: 'item', linkId: 'old_lantern' });

function renderNotes(notes: FieldNote[], options: Parameters<typeof renderApp>[0] = {}) {
  const storage = createSeededStorage({
    ...createCollectionValues('notes', notes),
    referenceNames: REMOVED_ITEM_NAMES,
  });
  return renderApp({ path: '/notes', storage, ...options });
}

async function openNote(fields: Partial<FieldNote> = {}) {
  const app = await renderNotes([createNote(fields)]);
  await pressElement(screen.getByTestId('note-row'));
  return app;
}

describe('list', () => {
  it.each([
    ['title', 'workshop'],
    ['body', 'lockers'],
    ['linked name', 'bench vise'],
  ])('finds a note by its %s', async (_, query) => {
    await renderNotes([
      createNote(),
      createNote({ id: 'match', title: 'Workshop', body: 'Check the lockers.', ...VISE_LINK }),
    ]);

    await typeText('Search notes', query);

    expect(screen.getByTestId('note-row')).toHaveTextContent(/Workshop/);
  });

  it('marks a removed link and shows its last known name', async () => {
    await renderNotes([LANTERN_NOTE]);

    expect(screen.getByTestId('note-row')).toHaveTextContent(/Old Lantern.*Removed from game/);
  });

  it('does not mark a link as removed while its dataset is missing', async () => {
    await renderNotes([LANTERN_NOTE], { scenario: { network: 'offline' } });

    expect(screen.getByTestId('note-row')).not.toHaveTextContent(/Removed from game/);
  });
});

describe('editor', () => {
  it('requires a title', async () => {
    await renderApp({ path: '/notes/edit' });

    await pressRole('button', 'Save');

    expect(screen.getByText('Give the note a title.')).toBeOnTheScreen();
  });

  it('counts the characters of the body', async () => {
    await openNote({ body: 'Loot 🎒' });

    expect(screen.getByText('6 / 10,000')).toBeOnTheScreen();
  });

  it.each([
    ['Title', 81],
    ['Note', 10_001],
  ])('refuses to save a %s of %d characters and keeps the text', async (label, length) => {
    const { storage } = await openNote();
    await typeText(label, 'x'.repeat(length));

    await pressRole('button', 'Save');

    expect(screen.getByText('Too long. Remove 1 character to save.')).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('x'.repeat(length));
    expect(readCollection(storage, 'notes')).toEqual([createNote()]);
  });

  it('refuses a paste that is too large for a draft', async () => {
    await openNote({ body: 'Follow the wall.' });

    await typeText('Note', 'x'.repeat(50_001));

    expect(screen.getByText(/far too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Follow the wall.');
  });

  it('keeps the creation time of an edited note', async () => {
    const { storage } = await openNote();
    await typeText('Title', 'South route');

    await pressRole('button', 'Save');

    expect(readCollection(storage, 'notes')).toEqual([
      createNote({ title: 'South route', updatedAt: expect.stringMatching(/^2026-11-03T06:00/) }),
    ]);
  });

  it('deletes a note together with its draft', async () => {
    await openNote();
    await typeText('Note', 'Edited');
    await pressRole('button', 'Delete note');

    await pressRole('button', 'Delete');

    expect(screen.getByRole('heading', { name: 'No notes yet' })).toBeOnTheScreen();
  });

  it('shows "Not found" for an unknown id', async () => {
    await renderApp({ path: '/notes/edit?noteId=constructor' });

    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});

describe('links', () => {
  it.each([
    ['map', 'glasswood', 'Glasswood'],
    ['item', 'bench_vise', 'Bench Vise'],
    ['enemy', 'lancer', 'Lancer'],
  ])('links the %s chosen in the picker', async (linkType, linkId, rowName) => {
    const { storage } = await openNote();
    await pressRole('button', 'Link a map, item or enemy');
    await typeText('Search by name', linkId);
    await pressRole('button', rowName);

    await pressRole('button', 'Save');

    expect(readCollection(storage, 'notes')).toMatchObject([{ linkType, linkId }]);
  });

  it('removes a link', async () => {
    const { storage } = await openNote(VISE_LINK);
    await pressRole('button', 'Remove link');

    await pressRole('button', 'Save');

    expect(readCollection(storage, 'notes')[0]).not.toHaveProperty('linkId');
  });

  it('opens the linked record', async () => {
    await openNote(VISE_LINK);

    await pressRole('link', /Bench Vise/);

    expect(screen.getByRole('heading', { name: 'Bench Vise' })).toBeOnTheScreen();
  });

  it.each(['/items/bench_vise', '/bestiary/lancer'])(
    'shows a note added from %s on that screen',
    async (path) => {
      await renderNotes([createNote()], { path });
      await pressElement(screen.getByText('Add a note'));
      await typeText('Title', 'Workshop');

      await pressRole('button', 'Save');

      expect(screen.getByTestId('note-row')).toHaveTextContent(/Workshop/);
    },
  );

  it('previews three linked notes and offers the rest', async () => {
    const notes = times(5, (index) => createNote({ id: String(index), ...VISE_LINK }));

    await renderNotes(notes, { path: '/items/bench_vise' });

    expect(screen.getAllByTestId('note-row')).toHaveLength(3);
    expect(screen.getByRole('button', { name: 'See all 5' })).toBeOnTheScreen();
  });

  it('ignores a link parameter that names no record', async () => {
    await renderApp({ path: '/notes/edit?linkType=item&linkId=__proto__' });

    expect(screen.getByRole('button', { name: 'Link a map, item or enemy' })).toBeOnTheScreen();
  });
});
