import type { Page } from '@playwright/test';

import { ANIMATION_SETTLE_MS, type ListScenes, type Scene } from '../support/scene';
import { tapButton } from '../support/tapButton';

const LONG_PRESS_MS = 1000;

const FIXTURES = {
  sample: {
    ranks: {
      thick_skin: 1,
      porter: 5,
      quick_wrap: 5,
      hearty_appetite: 2,
      adrenaline: 1,
      fast_charge: 5,
      squad_medic: 3,
    },
    otherRanks: {
      light_feet: 1,
      courier: 5,
      wader: 3,
      running_reload: 1,
      shadow: 1,
      quick_draw: 4,
      keen_eye: 1,
      rummager: 5,
    },
    secondRowId: 'quick_wrap',
    topRowId: 'wrecker',
  },
  recorded: {
    ranks: {
      cond_1: 1,
      surv_6r: 5,
      surv_5r: 5,
      cond_vault_n_carry: 1,
      cond_mules_gallop: 1,
      surv_5l: 5,
      cond_speedy_mule: 3,
    },
    otherRanks: {
      mob_3l: 1,
      mob_1: 5,
      cond_3l: 4,
      mob_7r: 1,
      mob_2l: 5,
      mob_swift_start: 2,
      surv_3r: 1,
      surv_2l: 5,
    },
    secondRowId: 'surv_5r',
    topRowId: 'cond_bull_rush',
  },
};

function createSavedBuild(name: string, ranks: object, bonusPoints = 0) {
  return { id: name, name, createdAt: '2026-11-01T12:00:00Z', content: { ranks, bonusPoints } };
}

/** The first of `builds` is open in the planner. */
function createPlayerValues(...builds: ReturnType<typeof createSavedBuild>[]) {
  return {
    skillBuilds: { builds, draft: builds[0].content, activeBuildId: builds[0].id },
    referenceNames: { 'skill:lucky_charm': { englishName: 'Lucky Charm', homonymIds: [] } },
  };
}

export const listSkillScenes: ListScenes = (dataSource) => {
  const { ranks, otherRanks, secondRowId, topRowId } = FIXTURES[dataSource];
  const path = '/skills';
  const outdatedBuild = createSavedBuild('Launch day', {
    ...otherRanks,
    lucky_charm: 3,
    [secondRowId]: 2,
  });
  const playerValues = createPlayerValues(
    createSavedBuild('Solo looter', { ...ranks, ...otherRanks }),
    createSavedBuild('Night raids with the whole squad', otherRanks, 5),
    outdatedBuild,
  );
  const clickNode = (page: Page, delay = 0) =>
    page.getByTestId(`skill-node-${secondRowId}`).click({ delay });

  const dataScenes: Scene[] = [
    { name: 'skills', path, playerValues, prepare: (page) => clickNode(page) },
    {
      name: 'skills-choice',
      path,
      playerValues,
      prepare: (page) => page.getByTestId(`skill-node-${topRowId}`).dispatchEvent('click'),
    },
    {
      name: 'skills-second-branch',
      path,
      playerValues,
      prepare: (page) => page.getByRole('tab').nth(1).click(),
    },
  ];
  if (dataSource === 'recorded') return dataScenes;

  return [
    ...dataScenes,
    { name: 'skills-empty', path },
    { name: 'skills-freed', path, playerValues, prepare: (page) => clickNode(page, LONG_PRESS_MS) },
    {
      name: 'skills-bonus',
      path,
      prepare: (page, t) => tapButton(page, t('skills.bonus.buttonLabel', { points: 0 })),
    },
    {
      name: 'skills-patched',
      path,
      playerValues: createPlayerValues(outdatedBuild),
      prepare: (page) => page.getByTestId('invalid-skills-banner').click(),
    },
    {
      name: 'skills-builds',
      path,
      playerValues,
      prepare: (page, t) => tapButton(page, t('builds.title')),
    },
    {
      name: 'skills-builds-empty',
      path,
      prepare: (page, t) => tapButton(page, t('builds.title')),
    },
    {
      name: 'skills-build-name-error',
      path,
      playerValues,
      async prepare(page, t) {
        await tapButton(page, t('builds.title'));
        // A tap during the sheet's animation makes Playwright scroll its header out of view.
        await page.waitForTimeout(ANIMATION_SETTLE_MS);
        await tapButton(page, t('builds.saveAsNew'));
        await page
          .getByRole('dialog')
          .getByRole('button', { name: t('common.save') })
          .tap();
      },
    },
  ];
};
