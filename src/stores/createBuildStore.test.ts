import * as z from 'zod';

import { isDraftModified } from '@/domain/builds/buildLibrary';

import { createBuildStore } from './createBuildStore';

function createStoreWithBuild() {
  const store = createBuildStore<string[]>({
    name: 'test',
    emptyContent: [],
    contentSchema: z.array(z.string()),
    mapReferences: (itemIds, mapId) => itemIds.map((id) => mapId('item', id)),
  });
  store.updateDraft(() => ['wire']);
  store.saveDraftAsNew('First');
  const getLibrary = store.library.getState;
  return { store, getLibrary, build: getLibrary().builds[0] };
}

it('leaves the saved build unchanged when the draft changes', () => {
  const { store, getLibrary } = createStoreWithBuild();

  store.updateDraft(() => ['rope']);

  expect(getLibrary().builds[0].content).toEqual(['wire']);
});

it('overwrites a build with the draft', () => {
  const { store, getLibrary, build } = createStoreWithBuild();

  store.updateDraft(() => ['rope']);
  store.saveDraft(build.id);

  expect(getLibrary().builds).toEqual([{ ...build, content: ['rope'] }]);
});

it('keeps the draft of a deleted build as unsaved changes', () => {
  const { store, getLibrary, build } = createStoreWithBuild();

  store.deleteBuild(build);

  expect(isDraftModified(getLibrary(), [])).toBe(true);
});

it('restores the previous state when a deletion is undone', () => {
  const { store, getLibrary, build } = createStoreWithBuild();
  const expectedLibrary = getLibrary();

  const restoreBuild = store.deleteBuild(build);
  restoreBuild();

  expect(getLibrary()).toEqual(expectedLibrary);
});

it('renames game ids in the draft and in the saved builds', () => {
  const { store, getLibrary } = createStoreWithBuild();

  store.persistence.renameReferences(() => 'cable');

  expect(getLibrary()).toMatchObject({ draft: ['cable'], builds: [{ content: ['cable'] }] });
});
