import type { Page } from '@playwright/test';

import { createProgress } from '../../tests/support/builders';
import type { ListScenes, Scene } from '../support/scene';

const FIXTURES = {
  sample: {
    stationId: 'armory',
    storageId: 'storeroom',
    projectId: 'the_night_ferry',
    progress: createProgress({
      inventory: {
        gear_assembly: 2,
        coil_spring: 5,
        forge_bellows: 1,
        scrap_metal: 40,
        kerosene: 2,
      },
      builtLevels: { armory: 1, clinic: 3, storeroom: 2 },
      projects: {
        the_night_ferry: { donePhases: [1], isSkipped: false },
        lantern_festival: { donePhases: [], isSkipped: true },
      },
      goals: [
        { kind: 'hideout', refId: 'armory', targetLevel: 3 },
        { kind: 'hideout', refId: 'foundry', targetLevel: 1 },
        { kind: 'project', refId: 'the_night_ferry', phase: 2 },
      ],
    }),
  },
  recorded: {
    stationId: 'weapon_bench',
    storageId: 'stash',
    projectId: 'trophy_display_project',
    progress: createProgress({
      inventory: { mechanical_components: 2, rusted_tools: 1, wasp_driver: 8, fireball_burner: 2 },
      builtLevels: { equipment_bench: 3, med_station: 2, weapon_bench: 1, refiner: 1, stash: 2 },
      projects: {
        trophy_display_project: { donePhases: [1], isSkipped: false },
        sheltered_retreat_project: { donePhases: [], isSkipped: true },
      },
      goals: [
        { kind: 'hideout', refId: 'weapon_bench', targetLevel: 2 },
        { kind: 'hideout', refId: 'refiner', targetLevel: 2 },
        { kind: 'hideout', refId: 'explosives_bench', targetLevel: 1 },
        { kind: 'hideout', refId: 'stash', targetLevel: 3 },
        { kind: 'project', refId: 'trophy_display_project', phase: 2 },
      ],
    }),
  },
};

const MAX_SAMPLE_LEVELS = {
  armory: 3,
  foundry: 3,
  clinic: 3,
  outfitter: 3,
  munitions_lab: 3,
  archive: 3,
  storeroom: 5,
};

const REMOVED_STATION = {
  progress: createProgress({ builtLevels: { greenhouse: 2 } }),
  referenceNames: { 'station:greenhouse': { englishName: 'Greenhouse', homonymIds: [] } },
};

function openShortfallTab(page: Page) {
  return page.getByRole('tab').nth(1).tap();
}

const SAMPLE_ONLY_SCENES: Scene[] = [
  { name: 'hideout-shortfall-empty', path: '/hideout', prepare: openShortfallTab },
  {
    name: 'hideout-all-built',
    path: '/hideout',
    playerValues: { progress: createProgress({ builtLevels: MAX_SAMPLE_LEVELS }) },
  },
  {
    name: 'hideout-removed',
    path: '/hideout',
    playerValues: REMOVED_STATION,
    async prepare(page) {
      const removedRow = page.getByTestId('removed-station-greenhouse');
      await removedRow.scrollIntoViewIfNeeded();
      // The row moves once the virtualized cards above it have been measured.
      await page.getByTestId('station-card-field_bench').waitFor();
      await removedRow.scrollIntoViewIfNeeded();
    },
  },
  { name: 'hideout-project-ended', path: '/hideout?projectId=storm_shutters' },
];

export const listHideoutScenes: ListScenes = (dataSource) => {
  const { stationId, storageId, projectId, progress } = FIXTURES[dataSource];
  const playerValues = { progress };
  const scenes: Scene[] = [
    { name: 'hideout', path: '/hideout', playerValues },
    { name: 'hideout-station', path: `/hideout?stationId=${stationId}`, playerValues },
    { name: 'hideout-storage', path: `/hideout?stationId=${storageId}`, playerValues },
    {
      name: 'hideout-unlocks',
      path: `/hideout?stationId=${stationId}`,
      prepare: (page) => page.getByTestId('level-unlocks').first().tap(),
    },
    { name: 'hideout-shortfall', path: '/hideout', playerValues, prepare: openShortfallTab },
    {
      name: 'hideout-projects',
      path: '/hideout',
      playerValues,
      prepare: (page) => page.getByRole('tab').nth(2).tap(),
    },
    { name: 'hideout-project', path: `/hideout?projectId=${projectId}`, playerValues },
  ];
  return dataSource === 'sample' ? [...scenes, ...SAMPLE_ONLY_SCENES] : scenes;
};
