import { fireEvent, screen, within } from '@testing-library/react-native';

import { useProgressStore } from '@/stores/progressStore';

import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';

const INVENTORY_LABEL = 'Bench Vise in my stash';

it.each([
  ['12', 12],
  ['1,200', 1200],
  [' ９９９９ ', 9999],
])('stores the typed inventory %j as %i', async (text, expected) => {
  await renderApp({ path: '/items/bench_vise' });

  await typeText(INVENTORY_LABEL, text);

  expect(useProgressStore.getState().inventory).toEqual({ bench_vise: expected });
});

it('keeps the stored inventory when the typed text is invalid', async () => {
  await renderApp({ path: '/items/bench_vise', progress: { inventory: { bench_vise: 2 } } });

  await typeText(INVENTORY_LABEL, '1.5');

  expect(useProgressStore.getState().inventory).toEqual({ bench_vise: 2 });
});

it.each([
  ['10000', 'The most you can enter is 9,999.'],
  ['-1', 'The number can’t be negative.'],
  ['1.5', 'Use a whole number, without decimals.'],
])('refuses the typed inventory %j with a message', async (text, message) => {
  await renderApp({ path: '/items/bench_vise' });

  await typeText(INVENTORY_LABEL, text);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it('keeps the inventory across a restart', async () => {
  const { restartApp } = await renderApp({ path: '/items/bench_vise' });
  await typeText(INVENTORY_LABEL, '3');

  await restartApp({ path: '/items/bench_vise' });

  expect(screen.getByLabelText(INVENTORY_LABEL)).toHaveDisplayValue('3');
});

it('still shows the demand under a Sell override', async () => {
  await renderApp({ path: '/items/bench_vise' });

  await pressRole('tab', 'Sell');

  expect(screen.getByText('Your choice · Needed 4 for your goals')).toBeOnTheScreen();
});

it('returns to the rule with Auto', async () => {
  await renderApp({
    path: '/items/bench_vise',
    progress: { overrides: { bench_vise: { label: 'sell', updatedAt: '' } } },
  });

  await pressRole('tab', 'Auto');

  expect(screen.getByTestId('keep-label')).toHaveTextContent('Keep');
});

it('opens the untracked goal that a hint names', async () => {
  await renderApp({ path: '/items/bench_vise', progress: { demandScope: 'tracked' } });

  await pressRole('link', 'Needed later for Armory 1');

  expect(screen.getByTestId('station-level-armory-1')).toBeOnTheScreen();
});

it('lists a built level as a use that is no longer needed', async () => {
  await renderApp({ path: '/items/bench_vise', progress: { builtLevels: { armory: 1 } } });

  expect(screen.getByRole('button', { name: 'Armory 1' })).toHaveTextContent(/No longer needed/);
});

it('tracks a craft with a quantity', async () => {
  await renderApp({ path: '/items/gear_assembly' });

  await pressRole('button', 'Track craft');
  await typeText('How many', '3');
  await pressRole('button', 'Track');

  expect(useProgressStore.getState().goals).toEqual([
    { kind: 'craft', refId: 'gear_assembly', quantity: 3 },
  ]);
});

describe('an ingredient in the craft dialog', () => {
  beforeEach(async () => {
    await renderApp({ path: '/items/gear_assembly' });
    await pressRole('button', 'Track craft');
    await typeText('How many', '3');
    await pressRole('link', 'Scrap Metal');
  });

  it('opens that item', () => {
    expect(screen.getByRole('heading', { name: 'Scrap Metal' })).toBeOnTheScreen();
  });

  it('keeps the typed quantity for the return', async () => {
    await pressRole('button', 'Back');
    await pressRole('button', 'Track craft');

    expect(screen.getByLabelText('How many')).toHaveDisplayValue('3');
  });
});

it('opens an ingredient', async () => {
  await renderApp({ path: '/items/gear_assembly' });

  await pressElement(screen.getAllByText('Scrap Metal')[0]);

  expect(screen.getByRole('heading', { name: 'Scrap Metal' })).toBeOnTheScreen();
});

it('shows the error for an invalid craft quantity inside the dialog', async () => {
  await renderApp({ path: '/items/gear_assembly' });
  await pressRole('button', 'Track craft');

  await typeText('How many', '10000');

  expect(screen.getByRole('alert')).toHaveTextContent(/The most you can enter is 9,999/);
});

it.each([
  [0, false],
  [400, true],
])('at scroll offset %i, the header shows the item name: %s', async (offsetY, expected) => {
  await renderApp({ path: '/items/bench_vise' });

  fireEvent.scroll(screen.getByTestId('screen-scroll-view'), {
    nativeEvent: { contentOffset: { y: offsetY } },
  });

  const title = within(screen.getByTestId('screen-header')).queryByText('Bench Vise');
  expect(title !== null).toBe(expected);
});
