import { screen } from '@testing-library/react-native';

import { fakeGameData } from '../../dev/fakeGameData';
import { createQuest } from '../support/builders';
import { createDoneQuests, createObjective } from '../support/quests';
import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';

function listVisibleQuestIds() {
  return screen
    .queryAllByTestId(/^quest-row-/)
    .map((row) => row.props.testID.replace('quest-row-', ''));
}

async function searchQuests(query: string) {
  await pressRole('button', 'Search');
  await typeText('Search by quest or trader', query);
}

describe('quest list', () => {
  it('names the quest that blocks a locked one', async () => {
    await renderApp({ path: '/quests' });

    expect(screen.getByTestId('quest-row-signal_and_noise')).toHaveTextContent(
      /After First Light.*Locked/,
    );
  });

  it('filters by status', async () => {
    await renderApp({ path: '/quests', progress: { quests: createDoneQuests('first_light') } });

    await pressRole('radio', 'Done 1');

    expect(listVisibleQuestIds()).toEqual(['first_light']);
  });

  it('hides the quests of other maps', async () => {
    await renderApp({ path: '/quests' });

    await pressRole('button', 'Map');
    await pressRole('radio', 'Glasswood');

    expect(listVisibleQuestIds()).not.toContain('first_light');
  });

  it('finds a quest of a collapsed trader', async () => {
    await renderApp({ path: '/quests' });
    await pressRole('button', /^Quests from Odile/);

    await searchQuests('first light');

    expect(listVisibleQuestIds()).toEqual(['first_light']);
  });

  it('clears a search without results', async () => {
    await renderApp({ path: '/quests' });
    await searchQuests('zzzz');

    await pressRole('button', 'Clear filters');

    expect(listVisibleQuestIds()).toContain('first_light');
  });
});

describe('quest detail', () => {
  it('tracks a quest when it is started', async () => {
    await renderApp({ path: '/quests/first_light' });

    await pressRole('button', 'Start');

    expect(screen.getByRole('switch', { name: 'Track First Light' })).toBeChecked();
  });

  it('keeps an objective count of 10,000 after a restart', async () => {
    const quest = createQuest('a', { objectives: [createObjective('Damage', { target: 10_000 })] });
    const gameData = { ...fakeGameData, fetchQuests: async () => ({ records: [quest] }) };
    const { restartApp } = await renderApp({ path: '/quests/a', services: { gameData } });
    await typeText('Progress on Damage', '10000');

    await restartApp({ path: '/quests/a' });

    expect(screen.getByRole('checkbox', { name: 'Damage · 10,000 of 10,000' })).toBeChecked();
  });

  it('restores the objective counts when a completion is undone', async () => {
    await renderApp({ path: '/quests/first_light' });
    await typeText(/^Progress on Search 3 containers/, '2');
    await pressRole('button', 'Complete');

    await pressElement(screen.getByText('Undo'));

    expect(screen.getByLabelText(/^Progress on Search 3 containers/)).toHaveDisplayValue('2');
  });

  it('disables the objectives of a locked quest', async () => {
    await renderApp({ path: '/quests/signal_and_noise' });

    expect(screen.getByRole('checkbox', { name: 'Turn the aerial to the north' })).toBeDisabled();
  });

  it('previews the prerequisites before completing them', async () => {
    await renderApp({ path: '/quests/spare_parts' });

    await pressRole('button', 'I’m on this quest');

    expect(screen.getByTestId('affected-quests')).toHaveTextContent(
      /First Light.*Signal and Noise/,
    );
  });

  it('opens a quest from the preview of the prerequisites', async () => {
    await renderApp({ path: '/quests/spare_parts' });
    await pressRole('button', 'I’m on this quest');

    await pressRole('link', 'First Light');

    expect(screen.getByTestId('quest-hero')).toHaveTextContent(/First Light/);
  });

  it('locks the quest again when completing its prerequisites is undone', async () => {
    await renderApp({ path: '/quests/spare_parts' });
    await pressRole('button', 'I’m on this quest');
    await pressRole('button', 'Mark 2 quests done');

    await pressElement(screen.getByText('Undo'));

    expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Locked/);
  });

  it('links to the next quest of the chain', async () => {
    await renderApp({ path: '/quests/first_light' });

    await pressRole('link', 'Iron Sights, Locked');

    expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Iron Sights/);
  });

  it('draws several dependents as parallel branches', async () => {
    await renderApp({ path: '/quests/first_light' });

    expect(screen.getByTestId('parallel-dependents')).toHaveTextContent(
      /Leads to each of these.*Iron Sights/,
    );
  });

  it.each(['constructor', '__proto__'])('shows "Not found" for the id %s', async (questId) => {
    await renderApp({ path: `/quests/${questId}` });

    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('reopening', () => {
  beforeEach(async () => {
    await renderApp({
      path: '/quests/first_light',
      progress: { quests: createDoneQuests('first_light', 'do_no_harm') },
    });
    await pressRole('button', 'Reopen');
  });

  it('states how many quests will lock', () => {
    expect(screen.getByText(/^5 quests will lock again/)).toBeOnTheScreen();
  });

  it('changes nothing when cancelled', async () => {
    await pressRole('button', 'Cancel');

    expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Done/);
  });

  it('locks a done dependent when confirmed', async () => {
    await pressRole('button', 'Reopen quest');

    expect(screen.getByRole('link', { name: 'Do No Harm, Locked' })).toBeOnTheScreen();
  });
});
