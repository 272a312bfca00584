import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { getPointsCounter, tapSkill } from '../support/skillPlanner';

it('check 7: refuses a skill whose prerequisite is missing, and names the prerequisite', async () => {
  await renderApp({ path: '/skills' });

  await tapSkill('Porter');

  expect(getPointsCounter()).toHaveTextContent('0 / 70 points');
  expect(screen.getByText('Unlock Thick Skin first')).toBeOnTheScreen();
});
