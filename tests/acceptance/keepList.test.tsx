import { screen } from '@testing-library/react-native';

import { queryKeepRow, searchKeepTab } from '../support/keepList';
import { pressElement, pressRole, renderApp } from '../support/renderApp';

async function trackArmoryWithOneVise() {
  await renderApp({ path: '/items/bench_vise' });
  await pressRole('switch', 'Track Armory 1');
  await pressRole('button', 'Increase Bench Vise in my stash');
  await pressRole('button', 'Back');
  await pressRole('tab', 'Keep');
}

it('check 3: subtracts the inventory from the demand of a hideout level, for all goals', async () => {
  await trackArmoryWithOneVise();

  await searchKeepTab('Keep', 'Bench Vise');

  expect(queryKeepRow('bench_vise')).toHaveTextContent(/Needed 3 for your goals/);
});

it('check 3: subtracts the inventory from the demand of a hideout level, for tracked goals', async () => {
  await trackArmoryWithOneVise();

  await pressRole('switch', 'Only tracked goals');

  expect(queryKeepRow('bench_vise')).toHaveTextContent(/Needed 3 for tracked goals/);
});

it('check 4: lists an item under Scrap when recycling beats selling', async () => {
  await renderApp({ path: '/keep' });

  await searchKeepTab('Scrap', 'Broken Radio');

  expect(queryKeepRow('broken_radio')).toHaveTextContent(/Recycle 150 vs sell 100/);
});

it('check 5: moves an item from Scrap to Sell when its override is Sell', async () => {
  await renderApp({ path: '/keep' });
  await searchKeepTab('Scrap', 'Broken Radio');
  await pressElement(screen.getByText('Broken Radio'));

  await pressRole('tab', 'Sell');
  await pressRole('button', 'Back');

  expect(queryKeepRow('broken_radio')).toBeNull();
  await searchKeepTab('Sell', 'Broken Radio');
  expect(queryKeepRow('broken_radio')).toHaveTextContent(/Your choice/);
});
