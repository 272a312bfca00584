import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';
import { createSkillStorage, getPointsCounter, tapSkill } from '../support/skillPlanner';
import { createGameBuild } from '../support/skillTree';
import { createRecordedGameData } from '../support/stubbedGameData';

function renderPlanner(ranksByName: Record<string, number>) {
  return renderApp({
    path: '/skills',
    services: { gameData: createRecordedGameData() },
    storage: createSkillStorage(createGameBuild(ranksByName)),
  });
}

it('refuses Stubborn Mule in an empty build, naming Used To The Weight', async () => {
  await renderPlanner({});

  await tapSkill('Stubborn Mule');

  expect(getPointsCounter()).toHaveTextContent('0 / 76 points');
  expect(screen.getByText('Unlock Used To The Weight first')).toBeOnTheScreen();
});

it("refuses Mule's Gallop while Back On Your Feet is allocated, naming the choice", async () => {
  await renderPlanner({
    'Used To The Weight': 1,
    'Three Deep Breaths': 5,
    'Stubborn Mule': 3,
    'Vigorous Vaulter': 1,
    'Back On Your Feet': 1,
  });

  await tapSkill("Mule's Gallop");

  expect(getPointsCounter()).toHaveTextContent('11 / 76 points');
  expect(screen.getByText('You already chose Back On Your Feet')).toBeOnTheScreen();
});
