import { screen } from '@testing-library/react-native';

import { readCollection } from '../support/playerRecords';
import { pressRole, renderApp } from '../support/renderApp';

it('check 9: blocks saving an expedition with a future date', async () => {
  const { storage } = await renderApp({ path: '/expeditions' });
  await pressRole('button', 'Log expedition');
  await pressRole('radio', 'Cinder Flats');
  await pressRole('button', 'Date: Today');
  await pressRole('radio', 'Wednesday, November 4, 2026');

  await pressRole('button', 'Save');

  expect(screen.getByText('The date can’t be in the future.')).toBeOnTheScreen();
  expect(readCollection(storage, 'expeditions')).toEqual([]);
});
