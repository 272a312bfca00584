import { screen } from '@testing-library/react-native';

import { createNote, createSeededStorage, readCollection } from '../support/playerRecords';
import { pressRole, renderApp, typeText } from '../support/renderApp';

const BODY = 'Light shield, two smokes';

async function typeNewNote() {
  const app = await renderApp({
    path: '/notes',
    storage: createSeededStorage({ 'notes/other': createNote({ id: 'other' }) }),
  });
  await pressRole('button', 'New note');
  await typeText('Title', 'Loadout');
  await typeText('Note', BODY);
  return app;
}

it('restores a draft from the list after a force-close', async () => {
  const { restartApp } = await typeNewNote();
  await restartApp({ path: '/notes' });

  await pressRole('button', /Unsaved draft/);

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(BODY);
});

it('offers a draft in the editor of a different note', async () => {
  const { restartApp } = await typeNewNote();
  await restartApp({ path: '/notes/edit?noteId=other' });

  await pressRole('button', 'Continue draft: Loadout');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue(BODY);
});

it('keeps a draft while a different note is edited and saved', async () => {
  const { restartApp, storage } = await typeNewNote();
  await restartApp({ path: '/notes/edit?noteId=other' });
  await typeText('Note', 'Edited');

  await pressRole('button', 'Save');

  expect(readCollection(storage, 'noteDrafts')).toMatchObject([{ body: BODY }]);
});

it.each([
  ['Keep as draft', '2 notes'],
  ['Discard changes', '1 note'],
])('returns to the list after "%s" and shows %s', async (choice, expectedCount) => {
  await typeNewNote();
  await pressRole('button', 'Back');

  await pressRole('button', choice);

  expect(screen.getByText(expectedCount)).toBeOnTheScreen();
});

it('leaves without a confirmation when the changes were reverted', async () => {
  await typeNewNote();
  await typeText('Title', '');
  await typeText('Note', '');

  await pressRole('button', 'Back');

  expect(screen.getByText('1 note')).toBeOnTheScreen();
});

it('keeps the text and its draft when the save fails', async () => {
  const { storage } = await typeNewNote();
  storage.capacityBytes = 0;

  await pressRole('button', 'Save');

  expect(screen.getByText('Couldn’t save your change')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue(BODY);
  expect(readCollection(storage, 'noteDrafts')).toMatchObject([{ body: BODY }]);
});

it.each([0, 1, 2])(
  'lists the text once when the app is terminated after %d writes of a save',
  async (writeCount) => {
    const { restartApp, storage } = await typeNewNote();
    storage.writeLimit = storage.writeCount + writeCount;
    await pressRole('button', 'Save');
    storage.writeLimit = Infinity;

    await restartApp({ path: '/notes' });

    expect(screen.getAllByText(BODY)).toHaveLength(1);
  },
);
