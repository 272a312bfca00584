import { setInventoryQuantity, setKeepOverride } from '@/domain/progress';
import { buildNameIndex } from '@/domain/referenceNames';

import { type NameIndexes, trackReferenceNames } from './reconcileReferences';
import { notePersistence, saveNote } from '../noteStore';
import { progressPersistence, updateProgress } from '../progressStore';
import { referenceNamePersistence, useReferenceNameStore } from '../referenceNameStore';

const INDEXES = { item: buildNameIndex([{ id: 'rope', name: { en: 'Rope' } }]) } as NameIndexes;

function addToInventory(itemId: string) {
  updateProgress((progress) => setInventoryQuantity(progress, itemId, 1));
}

beforeEach(() => {
  for (const persistence of [progressPersistence, notePersistence, referenceNamePersistence]) {
    persistence.resetState();
  }
});

it.each([
  ['an inventory entry', progressPersistence, () => addToInventory('rope')],
  [
    'an override',
    progressPersistence,
    () =>
      updateProgress((progress) =>
        setKeepOverride(progress, 'rope', { label: 'keep', updatedAt: '' }),
      ),
  ],
  [
    'a note',
    notePersistence,
    () => saveNote('note', { title: 'Knots', body: '', linkType: 'item', linkId: 'rope' }),
  ],
])('saves the name of an id that %s adds', (_, persistence, addReference) => {
  const unsubscribe = trackReferenceNames(persistence, INDEXES);

  addReference();
  unsubscribe();

  expect(useReferenceNameStore.getState()['item:rope']?.englishName).toBe('Rope');
});

it('visits only the changed entry of the inventory', () => {
  const visitor = jest.fn((_kind, id: string) => id);
  addToInventory('wire');
  const unsubscribe = progressPersistence.subscribeReferences((visitReferences) =>
    visitReferences(visitor),
  );

  addToInventory('rope');
  unsubscribe();

  expect(visitor.mock.calls).toEqual([['item', 'rope']]);
});
