import { screen } from '@testing-library/react-native';

import { useProgressStore } from '@/stores/progressStore';

import { SAMPLE_ITEMS } from '../../dev/sample/items';
import { pressElement, pressRole, renderApp } from '../support/renderApp';

const progress = {
  inventory: { copper_wire: 2 },
  goals: [
    { kind: 'hideout', refId: 'armory', targetLevel: 1 },
    { kind: 'quest', refId: 'first_light' },
  ],
};

it('shows the goal closest to completion on Home', async () => {
  await renderApp({ progress });

  expect(screen.getByTestId('closest-goal')).toHaveTextContent(/First Light.*2 of 3 materials/);
});

it('removes a goal', async () => {
  await renderApp({ path: '/goals', progress });

  await pressRole('button', 'Stop tracking Armory 1');

  expect(screen.queryByText('Armory 1')).toBeNull();
});

it('restores a removed goal with Undo', async () => {
  await renderApp({ path: '/goals', progress });
  await pressRole('button', 'Stop tracking Armory 1');

  await pressElement(screen.getByText('Undo'));

  expect(screen.getByText('Armory 1')).toBeOnTheScreen();
});

it('consumes the materials of a finished craft goal', async () => {
  const { ingredients } = SAMPLE_ITEMS.find(({ id }) => id === 'gear_assembly').recipe;
  const inventory = Object.fromEntries(
    ingredients.map(({ itemId, quantity }) => [itemId, quantity]),
  );
  await renderApp({
    path: '/goals',
    progress: { inventory, goals: [{ kind: 'craft', refId: 'gear_assembly', quantity: 1 }] },
  });

  await pressRole('button', 'Done, use up the materials');

  expect(useProgressStore.getState().inventory).toEqual({});
});
