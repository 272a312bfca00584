import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { startQuest } from '@/domain/quests/questActions';
import { useProgressStore } from '@/stores/progressStore';
import type { PlayerProgress } from '@/types/progress';

import { createProgress } from '../support/builders';
import { createDoneQuests } from '../support/quests';
import { pressElement, pressRole, renderApp, typeText } from '../support/renderApp';
import {
  createRecordedGameData,
  createStubbedGameData,
  readRecordedResponse,
} from '../support/stubbedGameData';

const QUEST_ID = 'clamoring_for_attention';
const QUESTS_URL = 'https://arctracker.io/api/quests';

function readWireQuests() {
  return JSON.parse(readRecordedResponse(QUESTS_URL).body!).quests;
}

function renderRecordedApp(path: string, progress?: Partial<PlayerProgress>) {
  return renderApp({ path, progress, services: { gameData: createRecordedGameData() } });
}

/** Launches with `progress`, then again a day later, when the source serves `quests`. */
async function renderAfterPatch(path: string, progress: Partial<PlayerProgress>, quests: object) {
  const { restartApp } = await renderRecordedApp('/', progress);
  const gameData = createStubbedGameData((url) =>
    url === QUESTS_URL ? { body: JSON.stringify({ quests }) } : readRecordedResponse(url),
  );
  jest.setSystemTime(Date.now() + DAY_MS);
  await restartApp({ path, services: { gameData } });
}

it('completes exactly the 39 prerequisites of Into the Fray in 5 taps from Home', async () => {
  const wireQuests = readWireQuests();
  const expectedIds = new Set<string>(wireQuests.ss10x5.previousQuestIds);
  for (const id of expectedIds) {
    for (const prerequisiteId of wireQuests[id].previousQuestIds) expectedIds.add(prerequisiteId);
  }
  await renderRecordedApp('/');

  await pressRole('tab', 'Quests');
  await pressRole('button', 'Search');
  await typeText('Search by quest or trader', 'fray');
  await pressRole('button', /^Into the Fray/);
  await pressRole('button', 'I’m on this quest');
  await pressRole('button', 'Mark 39 quests done');

  const { quests } = useProgressStore.getState();
  expect(new Set(Object.keys(quests).filter((id) => quests[id].status === 'done'))).toEqual(
    expectedIds,
  );
});

describe('completing Clamoring for Attention with 5 Wires', () => {
  beforeEach(async () => {
    await renderRecordedApp(`/quests/${QUEST_ID}`, {
      inventory: { wires: 5 },
      quests: createDoneQuests('ss10b'),
    });
    await pressRole('button', 'Complete');
  });

  it('leaves 2 Wires', () => {
    expect(useProgressStore.getState().inventory).toEqual({ wires: 2 });
  });

  it('returns to 5 Wires on Undo', async () => {
    await pressElement(screen.getByText('Undo'));

    expect(screen.getByLabelText('Wires in my stash')).toHaveDisplayValue('5');
  });
});

it('keeps a quest done when it returns under a new id with the same name', async () => {
  const { [QUEST_ID]: quest, ...otherQuests } = readWireQuests();

  await renderAfterPatch(
    '/quests/renamed',
    { quests: createDoneQuests(QUEST_ID) },
    { ...otherQuests, renamed: { ...quest, id: 'renamed' } },
  );

  expect(screen.getByTestId('quest-hero')).toHaveTextContent(/Clamoring for Attention.*Done/);
});

describe('a tracked quest that disappears', () => {
  const progress = startQuest(createProgress({ demandScope: 'tracked' }), QUEST_ID);

  function renderWithoutQuest(path: string) {
    return renderAfterPatch(path, progress, { ...readWireQuests(), [QUEST_ID]: undefined });
  }

  it('is listed as removed from the game, under its last known name', async () => {
    await renderWithoutQuest('/quests');

    expect(screen.getByTestId(`removed-quest-${QUEST_ID}`)).toHaveTextContent(
      /Clamoring for Attention.*Removed from game/,
    );
  });

  it('has no demand', async () => {
    await renderWithoutQuest('/keep');

    expect(screen.getByRole('tab', { name: 'Keep 0' })).toBeOnTheScreen();
  });

  it('keeps its progress and its goal', async () => {
    await renderWithoutQuest('/quests');

    expect(useProgressStore.getState()).toEqual(progress);
  });
});

it.each([
  ['a map', 'nothing_ventured', 'Stella Montis'],
  ['another trader', 'ss10a', 'Tian Wen'],
  ['a weapon without its tier', 'ss7', 'Ferro I'],
])('links %s that the quest text names', async (_title, questId, name) => {
  await renderRecordedApp(`/quests/${questId}`);

  expect(screen.getByRole('link', { name })).toBeOnTheScreen();
});

it('opens an enemy that an objective names', async () => {
  await renderRecordedApp('/quests/ss9');

  await pressRole('link', 'Hornet');

  expect(screen.getByRole('heading', { name: 'Hornet' })).toBeOnTheScreen();
});
