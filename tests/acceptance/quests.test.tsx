import { screen } from '@testing-library/react-native';

import { pressRole, renderApp } from '../support/renderApp';

it('check 6: shows a quest as locked while its prerequisite is not done', async () => {
  await renderApp({ path: '/quests/signal_and_noise' });

  expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Signal and Noise.*Locked/);
});

it('check 6: makes a quest available once its prerequisite is completed', async () => {
  await renderApp({ path: '/quests/signal_and_noise' });
  await pressRole('button', /First Light/);

  await pressRole('button', 'Complete');
  await pressRole('button', 'Back');

  expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Signal and Noise.*Available/);
});
