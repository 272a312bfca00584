import { screen } from '@testing-library/react-native';

import { pressRole, renderApp, typeText } from '../support/renderApp';

it('check 10: keeps a note after a force-close and an offline launch', async () => {
  const { restartApp } = await renderApp({ path: '/notes' });
  await pressRole('button', 'New note');
  await typeText('Title', 'North exit');
  await typeText('Note', 'Follow the wall.');
  await pressRole('button', 'Save');

  await restartApp({ path: '/notes', scenario: { network: 'offline' } });

  expect(screen.getByTestId('note-row')).toHaveTextContent(/North exit.*Follow the wall\./);
  expect(screen.queryByText('Unsaved draft')).toBeNull();
});
