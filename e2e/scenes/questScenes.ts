import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { createProgress } from '../../tests/support/builders';
import { createDoneQuests } from '../../tests/support/quests';
import type { ListScenes, Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

const FIXTURES = {
  sample: {
    activeId: 'pest_control',
    lockedId: 'the_last_door',
    chainLength: 55,
    choiceId: 'cooking_the_books',
    firstId: 'first_light',
  },
  recorded: {
    activeId: 'ss9',
    lockedId: 'ss10x5',
    chainLength: 60,
    choiceId: 'bait_fetch_blast',
    firstId: 'ss1',
  },
};

const REMOVED_QUEST = {
  progress: createProgress({ goals: [{ kind: 'quest', refId: 'lights_out' }] }),
  referenceNames: { 'quest:lights_out': { englishName: 'Lights Out at Dawn', homonymIds: [] } },
};

const SAMPLE_ONLY_SCENES: Scene[] = [
  {
    name: 'quests-no-results',
    path: '/quests',
    async prepare(page, t) {
      await tapButton(page, t('common.search'));
      await page.getByRole('searchbox').fill('zzzz');
    },
  },
  {
    name: 'quests-removed',
    path: '/quests',
    playerValues: REMOVED_QUEST,
  },
];

/** On a locked quest, completes its prerequisites and its first objective. The reload clears the toast. */
async function activateQuest(page: Page, t: TFunction) {
  await tapButton(page, t('quests.completePrerequisites.action'));
  await page.getByRole('dialog').getByRole('button').first().tap();
  await page.getByRole('checkbox').first().tap();
  await page.getByRole('checkbox', { checked: true }).waitFor();
  await page.reload();
  await page.getByTestId('quest-hero').waitFor();
}

export const listQuestScenes: ListScenes = (dataSource) => {
  const { activeId, lockedId, chainLength, choiceId, firstId } = FIXTURES[dataSource];
  const playerValues = { progress: createProgress({ quests: createDoneQuests(firstId) }) };
  const scenes: Scene[] = [
    {
      name: 'quests',
      path: `/quests/${activeId}`,
      async prepare(page, t) {
        await activateQuest(page, t);
        await tapButton(page, t('common.back'));
        await page.getByRole('tab', { name: t('common.tabs.Quests') }).tap();
      },
    },
    {
      name: 'quests-available',
      path: '/quests',
      playerValues,
      prepare: (page) => page.getByRole('radio').nth(2).tap(),
    },
    {
      name: 'quests-map-filter',
      path: '/quests',
      prepare: (page, t) => tapButton(page, t('quests.filters.map')),
    },
    { name: 'quest', path: `/quests/${activeId}`, prepare: activateQuest },
    { name: 'quest-choice', path: `/quests/${choiceId}`, prepare: activateQuest },
    { name: 'quest-available', path: `/quests/${firstId}` },
    { name: 'quest-locked', path: `/quests/${lockedId}` },
    {
      name: 'quest-chain',
      path: `/quests/${lockedId}`,
      prepare: (page) =>
        page
          .getByTestId('screen-scroll-view')
          .last()
          .evaluate((view) => (view.scrollTop = view.scrollHeight)),
    },
    {
      name: 'quest-chain-sheet',
      path: `/quests/${lockedId}`,
      prepare: (page, t) => tapButton(page, t('common.seeAll', { total: chainLength })),
    },
    {
      name: 'quest-prerequisites-dialog',
      path: `/quests/${lockedId}`,
      prepare: (page, t) => tapButton(page, t('quests.completePrerequisites.action')),
    },
    {
      name: 'quest-done',
      path: `/quests/${firstId}`,
      prepare: (page, t) => tapButton(page, t('quests.complete')),
    },
    {
      name: 'quest-reopen-dialog',
      path: `/quests/${firstId}`,
      playerValues,
      prepare: (page, t) => tapButton(page, t('quests.reopen.action')),
    },
  ];
  return dataSource === 'sample' ? [...scenes, ...SAMPLE_ONLY_SCENES] : scenes;
};
