import { screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/constants/time';
import { useProgressStore } from '@/stores/progressStore';

import { fakeGameData } from '../../dev/fakeGameData';
import { createItem } from '../support/builders';
import { pressRole, renderApp } from '../support/renderApp';

/** Serves one unrelated item, plus an item named Lantern for each of `lanternIds`. */
function createServices(lanternIds: string[]) {
  const records = [
    createItem('rope'),
    ...lanternIds.map((id) => createItem(id, { name: { en: 'Lantern' } })),
  ];
  return { gameData: { ...fakeGameData, fetchItems: async () => ({ records }) } };
}

/** Launches with 3 `lantern` in the inventory, then once more for each later patch. */
async function applyPatches(...[initialIds, ...patches]: string[][]) {
  const { restartApp } = await renderApp({
    services: createServices(initialIds),
    progress: { inventory: { lantern: 3 } },
  });
  for (const lanternIds of patches) {
    jest.setSystemTime(Date.now() + 7 * HOUR_MS);
    await restartApp({ path: '/keep', services: createServices(lanternIds) });
  }
}

it.each([
  ['follows the only new id with the same name', [['lantern'], ['lamp']], { lamp: 3 }],
  ['follows two successive renames', [['lantern'], ['lamp'], ['light']], { light: 3 }],
  ['follows a new id that appears in a later patch', [['lantern'], [], ['lamp']], { lamp: 3 }],
  ['stays when two new ids have the same name', [['lantern'], ['lamp', 'light']], { lantern: 3 }],
  [
    'stays when the id with the same name is not new',
    [['lantern', 'lamp'], ['lamp']],
    { lantern: 3 },
  ],
])('an inventory record %s', async (_, patches, expectedInventory) => {
  await applyPatches(...patches);

  expect(useProgressStore.getState().inventory).toEqual(expectedInventory);
});

it('shows a removed item under its last known name', async () => {
  await applyPatches(['lantern'], []);

  expect(screen.getByText('Lantern')).toBeOnTheScreen();
  expect(screen.getByText('Removed from game')).toBeOnTheScreen();
});

it('deletes the inventory of a removed item', async () => {
  await applyPatches(['lantern'], []);

  await pressRole('button', 'Delete Lantern');

  expect(useProgressStore.getState().inventory).toEqual({});
});

it('restores the record when the id returns', async () => {
  await applyPatches(['lantern'], [], ['lantern']);

  expect(screen.queryByText('Removed from game')).toBeNull();
  expect(useProgressStore.getState().inventory).toEqual({ lantern: 3 });
});
