import { screen } from '@testing-library/react-native';

import { queryKeepRow, searchKeepTab } from '../support/keepList';
import { pressElement, pressRole, renderApp } from '../support/renderApp';

const progress = {
  demandScope: 'tracked',
  inventory: { bench_vise: 3 },
  goals: [{ kind: 'hideout', refId: 'armory', targetLevel: 1 }],
};

function listRowIds() {
  return screen.getAllByTestId(/^keep-row-/).map(({ props }) => props.testID);
}

it('keeps a row in position when its stepper covers the demand', async () => {
  await renderApp({ path: '/keep', progress });
  const rowIds = listRowIds();

  await pressRole('button', 'Increase Bench Vise in my stash');

  expect(queryKeepRow('bench_vise')).toHaveTextContent(/Hold 4 for your goals/);
  expect(listRowIds()).toEqual(rowIds);
});

it('drops a covered row once the tab is reopened', async () => {
  await renderApp({ path: '/keep', progress });
  await pressRole('button', 'Increase Bench Vise in my stash');

  await pressRole('tab', /^Sell \d/);
  await pressRole('tab', /^Keep \d/);

  expect(queryKeepRow('bench_vise')).toBeNull();
});

it('drops a row whose label changed on another screen', async () => {
  await renderApp({ path: '/keep', progress });
  await pressElement(screen.getByText('Bench Vise'));

  await pressRole('tab', 'Sell');
  await pressRole('button', 'Back');

  expect(queryKeepRow('bench_vise')).not.toBeOnTheScreen();
});

it('lists a covered item under Sell with the surplus label', async () => {
  await renderApp({ path: '/keep', progress: { inventory: { bench_vise: 4 } } });

  await searchKeepTab('Sell', 'Bench Vise');

  expect(queryKeepRow('bench_vise')).toHaveTextContent(/Sell extras/);
});

it('starts the Scrap tab with advice when a goal has a shortfall', async () => {
  await renderApp({ path: '/keep', progress });

  await pressRole('tab', /^Scrap \d/);

  expect(screen.getAllByTestId(/^keep-row-/)[0]).toHaveTextContent(/\d+ of the \d+ .+ you need/);
});

it('offers to choose a goal when nothing is tracked', async () => {
  await renderApp({ path: '/keep', progress: { demandScope: 'tracked' } });

  await pressRole('button', 'Choose a goal');

  expect(screen.getByRole('heading', { name: 'No tracked goals' })).toBeOnTheScreen();
});

it('opens the goal that a row names', async () => {
  await renderApp({ path: '/keep', progress });

  await pressElement(screen.getAllByRole('link', { name: 'Armory 1' })[0]);

  expect(screen.getByTestId('station-level-armory-1')).toBeOnTheScreen();
});
